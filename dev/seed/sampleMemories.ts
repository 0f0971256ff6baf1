import type { MemoryContent } from '@thenabouts/domain';

import type { TestLoginRole } from '../testLogins';
import type { LandmarkId } from '../town';
import type { AssetName } from './sampleAssets';

export type SampleItem = AssetName | { textContent: string };

export type SampleEvent =
  | { type: 'submit' | 'activate' }
  | { type: 'reject' | 'report'; reason: string }
  | { type: 'edit'; changes: Partial<MemoryContent>; addedItem: SampleItem };

export interface SampleMemory {
  title: string;
  story: string;
  eraYear: number;
  landmarkId: LandmarkId;
  ownerRole: TestLoginRole;
  items: SampleItem[];
  createdDaysAgo: number;
  /** What happened after the draft was created, in order. */
  events: SampleEvent[];
}

const SUBMITTED: SampleEvent[] = [{ type: 'submit' }];
const ACTIVATED: SampleEvent[] = [...SUBMITTED, { type: 'activate' }];

export const SAMPLE_MEMORIES: SampleMemory[] = [
  {
    title: 'The Number 4 tram',
    story:
      'You heard it before you saw it: the wire began to sing, and every pigeon left the town hall roof.\n\nIt stopped right here at ten past the hour. The driver always waited for anyone who was running, and on your birthday he let you ring the bell. The rails are still there, under the square.',
    eraYear: 1934,
    landmarkId: 'townHall',
    ownerRole: 'contributor',
    items: ['tram.jpg', 'market.jpg', 'bells.m4a', 'tram.mp4'],
    createdDaysAgo: 9,
    events: ACTIVATED,
  },
  {
    title: 'Warm bread before school',
    story:
      'I was sent for one large loaf every morning, and it never once got home with both its corners. The baker must have known. After a while there was always a small roll on top, “for the journey”.',
    eraYear: 1962,
    landmarkId: 'bakery',
    ownerRole: 'secondContributor',
    items: ['bakery.jpg'],
    createdDaysAgo: 34,
    events: ACTIVATED,
  },
  {
    title: 'Saturday night at the Regal',
    story:
      'We queued for an hour in the rain, two strangers under one umbrella, and the last seats went to the couple in front. We went for chips instead. Fifty years married, and we still haven’t seen that film.',
    eraYear: 1957,
    landmarkId: 'cinema',
    ownerRole: 'secondContributor',
    items: ['cinema.jpg'],
    createdDaysAgo: 27,
    events: ACTIVATED,
  },
  {
    title: 'The penny ferry',
    story:
      'A penny each, tuppence with a bicycle, and dogs went free. The crossing took four minutes, which was just long enough to hear all the news from the other bank.',
    eraYear: 1926,
    landmarkId: 'ferryHouse',
    ownerRole: 'secondContributor',
    items: ['ferry.jpg'],
    createdDaysAgo: 48,
    events: ACTIVATED,
  },
  {
    title: 'Rowing to the Old Bridge',
    story:
      'You could hire a boat from these steps by the hour. Everyone shouted under the middle arch to hear the echo, and everyone forgot that the way back was upstream.',
    eraYear: 1968,
    landmarkId: 'ferryHouse',
    ownerRole: 'contributor',
    items: ['bridge.jpg'],
    createdDaysAgo: 21,
    events: ACTIVATED,
  },
  {
    title: 'Sundays at the bandstand',
    story:
      'The band always finished with the same waltz, and people danced on the grass in their best shoes. Grandmother had it on a music box. It still plays, if a little slowly at the end.',
    eraYear: 1912,
    landmarkId: 'bandstand',
    ownerRole: 'secondContributor',
    items: ['bandstand.jpg', 'waltz.m4a'],
    createdDaysAgo: 41,
    events: ACTIVATED,
  },
  {
    title: 'Bells across the water',
    story:
      'Practice night was Thursday. With the window open and the wind from the south, this is what we fell asleep to.',
    eraYear: 1979,
    landmarkId: 'chapel',
    ownerRole: 'secondContributor',
    items: ['bells.m4a'],
    createdDaysAgo: 16,
    events: ACTIVATED,
  },
  {
    title: 'When the mill wheel turned',
    story:
      'The whole house hummed while the wheel was going, and there was flour on everything, even the cat. We learned to swim in the pond, well away from the paddles.',
    eraYear: 1955,
    landmarkId: 'mill',
    ownerRole: 'secondContributor',
    items: ['mill.jpg'],
    createdDaysAgo: 4,
    events: [...ACTIVATED, { type: 'report', reason: 'Private or sensitive place' }],
  },
  {
    title: 'Snowed in at the Plough',
    story:
      'The bus got as far as the inn and no further. Nineteen of us stayed for three nights, on soup and dominoes. We met here every January after that.',
    eraYear: 1963,
    landmarkId: 'inn',
    ownerRole: 'secondContributor',
    items: [
      {
        textContent:
          'From the visitors’ book:\n\n“Came for ten minutes. Stayed until Thursday. Would be stranded again.”',
      },
    ],
    createdDaysAgo: 55,
    events: ACTIVATED,
  },
  {
    title: 'The school yard',
    story:
      'We chalked the squares afresh after every shower. Whoever had been kindest that week got to pull the bell rope, and it lifted the small ones clean off the ground.',
    eraYear: 1950,
    landmarkId: 'school',
    ownerRole: 'contributor',
    items: [],
    createdDaysAgo: 3,
    events: [
      ...SUBMITTED,
      { type: 'reject', reason: 'Please say in the title which school this is.' },
      {
        type: 'edit',
        changes: { title: 'Playtime at Northgate School', eraYear: 1951 },
        addedItem: 'school.jpg',
      },
      ...SUBMITTED,
    ],
  },
  {
    title: 'A reel from the depot attic',
    story:
      'This was in a biscuit tin above the old workshop. It is five seconds long, and we have watched it a hundred times.',
    eraYear: 1936,
    landmarkId: 'tramDepot',
    ownerRole: 'secondContributor',
    items: ['tram.mp4', 'tram.jpg'],
    createdDaysAgo: 1.2,
    events: SUBMITTED,
  },
  {
    title: 'Market day',
    story:
      'The stalls went up before dawn, from the bakery door to the town hall steps. By four o’clock the apples were a bag for sixpence, so we were never early.',
    eraYear: 1959,
    landmarkId: 'bakery',
    ownerRole: 'secondContributor',
    items: ['market.jpg'],
    createdDaysAgo: 0.2,
    events: SUBMITTED,
  },
  {
    title: 'The last waltz of the summer',
    story: 'They played it twice, because nobody would go home.',
    eraYear: 1938,
    landmarkId: 'chapel',
    ownerRole: 'contributor',
    items: ['bandstand.jpg', 'waltz.m4a'],
    createdDaysAgo: 5,
    events: [
      ...SUBMITTED,
      {
        type: 'reject',
        reason:
          'The pin is at the chapel, but the photo shows the bandstand. Please move it to Jubilee Park.',
      },
    ],
  },
  {
    title: 'The children’s matinee',
    story: 'Sixpence to get in, and so much cheering that nobody ever heard the ending.',
    eraYear: 1960,
    landmarkId: 'cinema',
    ownerRole: 'contributor',
    items: ['cinema.jpg'],
    createdDaysAgo: 0.1,
    events: [],
  },
];
