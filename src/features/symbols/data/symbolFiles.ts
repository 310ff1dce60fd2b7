import type { DreamSymbol } from '../domain/dreamSymbol';

/** Evaluates every dictionary file. Metro bundles only literal `require` paths, so each file is listed. */
export function loadSymbolFiles(): DreamSymbol[][] {
  return [
    require('@assets/data/symbols/actions/between-people.json'),
    require('@assets/data/symbols/actions/movement-and-work.json'),
    require('@assets/data/symbols/animals/birds.json'),
    require('@assets/data/symbols/animals/mammals.json'),
    require('@assets/data/symbols/animals/reptiles-fish-insects.json'),
    require('@assets/data/symbols/body/features-and-conditions.json'),
    require('@assets/data/symbols/body/health.json'),
    require('@assets/data/symbols/body/parts.json'),
    require('@assets/data/symbols/clothing/clothing.json'),
    require('@assets/data/symbols/colors/colors.json'),
    require('@assets/data/symbols/events/events.json'),
    require('@assets/data/symbols/feelings/feelings.json'),
    require('@assets/data/symbols/food/dishes-and-drinks.json'),
    require('@assets/data/symbols/food/fruit-and-vegetables.json'),
    require('@assets/data/symbols/home/house.json'),
    require('@assets/data/symbols/home/household.json'),
    require('@assets/data/symbols/nature/land-and-water.json'),
    require('@assets/data/symbols/nature/plants.json'),
    require('@assets/data/symbols/nature/sky.json'),
    require('@assets/data/symbols/objects/objects.json'),
    require('@assets/data/symbols/people/family.json'),
    require('@assets/data/symbols/people/roles.json'),
    require('@assets/data/symbols/places/places.json'),
    require('@assets/data/symbols/travel/travel.json'),
    require('@assets/data/symbols/wealth/wealth.json'),
    require('@assets/data/symbols/worship/practice.json'),
    require('@assets/data/symbols/worship/surahs.json'),
    require('@assets/data/symbols/worship/unseen.json'),
  ];
}
