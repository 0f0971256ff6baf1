const OLD_TOWN_STEMS = `Silver, Corn, Sheep, Glovers, Coopers, Friars, Guild, Bell, Crown, Salt,
  Weavers, Dyers, Masons, Fish, Swan, Angel, Priory, Candle, Saddlers, Minster, Cloth, Vine, Mint,
  Lantern, Rope, Butter, Hatters, Pump, Malt, Bishop, Anchor`;

const RESIDENTIAL_STEMS = `Orchard, Elm, Albert, Meadow, Hawthorn, Clarence, Willow, Nursery, Birch,
  Prospect, Linden, Spring, Chestnut, Windmill, Holly, Garden, Maple, Heron, Rowan, Paddock, Laurel,
  Fairview, Hazel, Kiln, Poplar, Lark, Bramble, Glebe, Cherry, Union, Juniper, Barley, Acacia,
  Finch, Walnut, Clover, Ash, Manor, Primrose, Beech, Foundry, Sycamore, Larch`;

function createNameSequence(stemList: string, suffixes: string[]): () => string {
  const stems = stemList.split(/,\s+/);
  let index = -1;
  // The two lengths are coprime, so every pair occurs before a name repeats.
  return () => {
    index += 1;
    return `${stems[index % stems.length]} ${suffixes[index % suffixes.length]}`;
  };
}

/** Returns a function that gives an unused street name at each call. */
export function createStreetNamer(): (isOldTown: boolean) => string {
  const getOldTownName = createNameSequence(OLD_TOWN_STEMS, ['Street', 'Lane', 'Row']);
  const getResidentialName = createNameSequence(RESIDENTIAL_STEMS, [
    'Road',
    'Avenue',
    'Street',
    'Grove',
    'Terrace',
  ]);
  return (isOldTown) => (isOldTown ? getOldTownName() : getResidentialName());
}
