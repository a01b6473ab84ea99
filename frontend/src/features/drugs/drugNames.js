export const MAX_DRUG_NAME_LENGTH = 100;

// A comma before a digit belongs to a strength, as in `1,000 mg`.
const NAME_SEPARATOR = /[,،;\n](?![\d\u0660-\u0669\u06F0-\u06F9])/;

/** `names` and the names listed in `text`, without repeats in any letter case. */
export function addDrugNames(names, text) {
  const typedNames = text.split(NAME_SEPARATOR).map((name) => name.trim().replace(/\s+/g, ' '));
  const allNames = [...names, ...typedNames].filter(Boolean);
  const keys = allNames.map((name) => name.toLowerCase());
  return allNames.filter((name, index) => keys.indexOf(keys[index]) === index);
}

export function parseDrugNames(text) {
  return addDrugNames([], text);
}

export function capitalizeName(name) {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** `clopidogrel + aspirin`, or an empty string when `name` already spells every ingredient. */
export function describeIngredients(name, ingredients) {
  const isEvident = ingredients.every((ingredient) => name.toLowerCase().includes(ingredient));
  return isEvident ? '' : ingredients.join(' + ');
}
