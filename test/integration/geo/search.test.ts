import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { computeDistanceM } from '@thenabouts/domain';

import { assertClose } from '../../support/assertClose';
import { createExtractBuilder } from '../../support/geo/extractBuilder';
import { startGeoBackend } from '../../support/geo/geoBackend';
import { fetchPlaces } from '../../support/geo/geoRequests';

/** Each name, with queries whose first result it must be. */
const QUERIES_BY_NAME = {
  'Wiener Straße': [
    'wiener strasse',
    'WIENER STRAẞE',
    'Wienerstr.',
    'straße wiener',
    ' wien ',
    'Wiener Straße 12b',
    '3500 Altdorf, Wiener Str. 4-6',
  ],
  Bahnhofstrasse: ['Bahnhof Straße', 'hofstr'],
  Göttweigergasse: ['gottweig', 'goettweiger', 'Go\u0308ttweiger', 'Gött\u00adweiger'],
  Nørrebrogade: ['norrebro', 'noerrebro', 'NØRRE'],
  Åboulevarden: ['aaboulevarden', 'aboul'],
  'Ulica Łódzka': ['lodzka'],
  'Đường Lê Lợi': ['duong le loi'],
  'İstiklal Çıkmazı': ['istiklal cikmazi', 'ISTIKLAL'],
  'Rue de l’Œuvre': ["rue de l'oeuvre", 'oeuvre', 'l´œuvre'],
  "Saint Mary's Road": ['st marys rd', 'St. Mary’s', 'saint-mary'],
  'Улица Королёва': ['королева', 'КОРОЛЁВА УЛ.'],
  'Οδός Ερμού': ['ΟΔΟΣ ΕΡΜΟΥ', 'οδοσ'],
  'شارع الأَزهر': ['الازهر'],
  'רְחוֹב הֶרְצֵל': ['הרצל'],
  浅草通り: ['浅草', '通り'],
  세종대로: ['세종'],
  'महात्मा गांधी मार्ग': ['गांधी'],
  '5th Avenue': ['5th ave', '５ｔｈ'],
  '100% Lane': ['100%', '%'],
  Under_Pass: ['_', 'r_p'],
  Park: ['park'],
  'Park Street': ['park s'],
  'Old Parkway': ['old park'],
  Sparkasse: ['spark'],
};

const backend = await startGeoBackend();
const builder = createExtractBuilder();
after(backend.stop);

before(async () => {
  const { addStreet, addNode, addWay, addMultipolygon } = builder;
  Object.keys(QUERIES_BY_NAME).forEach((name, index) =>
    addStreet(name, [0, index * 10], [100, index * 10]),
  );
  for (let index = 0; index < 30; index++) {
    addStreet('Long Way', [index * 100, -100], [index * 100 + 100, -100]);
    addStreet(`Alley ${index}`, [index * 10, -200], [index * 10, -300]);
  }
  addNode([0, 1000], { place: 'town', name: 'Altdorf' });
  addNode([9000, 0], { place: 'village', name: 'Neudorf' });
  addStreet('Hauptgasse', [0, 500], [100, 500]);
  addStreet('Hauptgasse', [9000, 500], [9100, 500]);
  addNode([500, 500], {
    amenity: 'cinema',
    name: 'Kino Rex',
    old_name: 'Apollo',
    'name:ru': 'Рекс',
  });
  addNode([600, 500], { power: 'pole', name: 'Pole Seven' });
  const ring = [
    [1000, 1000],
    [1200, 1000],
    [1200, 1200],
    [1000, 1200],
    [1000, 1000],
  ];
  addMultipolygon([addWay(ring, { leisure: 'garden', name: 'Rose Garden' })], {
    building: 'yes',
    name: 'Orangery',
  });
  await backend.importExtract(builder);
});

async function fetchLabels(query) {
  return (await fetchPlaces(backend.visitor, query)).map(({ placeLabel }) => placeLabel);
}

for (const [name, queries] of Object.entries(QUERIES_BY_NAME)) {
  test(`finds ${name} as people type it`, async () => {
    for (const query of [name, ...queries]) {
      assert.equal((await fetchLabels(query))[0], name, `query=${query}`);
    }
  });
}

test('ranks the exact name, then its start, then the start of a word, then any part', async () => {
  assert.deepEqual(await fetchLabels('park'), ['Park', 'Park Street', 'Old Parkway', 'Sparkasse']);
});

test('treats wildcards and quotes as text', async () => {
  assert.deepEqual(await fetchLabels('%'), ['100% Lane']);
  assert.deepEqual(await fetchLabels('_'), ['Under_Pass']);
  for (const query of ['W_ener', 'Wie%ße', '\\', "'; --", '🙂', 'Pole Seven', '987']) {
    assert.deepEqual(await fetchLabels(query), [], `query=${query}`);
  }
});

test('returns at most 10 places', async () => {
  assert.equal(new Set(await fetchLabels('alley')).size, 10);
  assert.equal((await fetchLabels('alley 27'))[0], 'Alley 27');
});

test('gives a street of many ways once, near its middle', async () => {
  const places = await fetchPlaces(backend.visitor, 'long way');
  assert.equal(places.length, 1);
  assertClose(computeDistanceM(places[0], builder.locatePoint([1500, -100])), 0, 101);
});

test('tells streets of one name apart by their settlement', async () => {
  assert.deepEqual(await fetchLabels('hauptgasse'), ['Hauptgasse, Altdorf', 'Hauptgasse, Neudorf']);
  assert.deepEqual(await fetchLabels('Hauptgasse, Neudorf'), ['Hauptgasse, Neudorf']);
  assert.deepEqual(await fetchLabels('neudorf'), ['Neudorf']);
});

test('finds a place by a former or translated name, and an area at its centre', async () => {
  const cinema = { placeLabel: 'Kino Rex', ...builder.locatePoint([500, 500]) };
  assert.deepEqual(await fetchPlaces(backend.visitor, 'apollo'), [cinema]);
  assert.deepEqual(await fetchPlaces(backend.visitor, 'рекс'), [cinema]);
  for (const query of ['rose garden', 'orangery']) {
    const [place] = await fetchPlaces(backend.visitor, query);
    assertClose(computeDistanceM(place, builder.locatePoint([1100, 1100])), 0, 1);
  }
});
