import { GroupedList, Icon, ListRow } from '@/components/common';
import { STREET_DATA_CREDIT } from '@/constants/messages';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useFlashToast } from '@/hooks/useFlashToast';

const CREDITS = [
  {
    title: STREET_DATA_CREDIT,
    subtitle: 'Streets, place names and walking routes, under the Open Database License',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: '© Mapbox',
    subtitle: 'The map, drawn with MapLibre',
    url: 'https://www.mapbox.com/about/maps/',
  },
  { title: 'Ionicons', subtitle: 'Icons, under the MIT licence', url: 'https://ionic.io/ionicons' },
];

export function Credits() {
  const { links } = useRuntime().services;
  const showToast = useFlashToast();
  return (
    <GroupedList title="Credits">
      {CREDITS.map(({ url, ...text }) => (
        <ListRow
          key={url}
          {...text}
          trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
          onPress={() =>
            void links.openUrl(url).catch(() => showToast('No browser found', 'warning'))
          }
        />
      ))}
    </GroupedList>
  );
}
