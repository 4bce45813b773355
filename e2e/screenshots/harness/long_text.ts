const NAME_LENGTH = 60;
const NAME_FILLER = " Featherstonehaugh-Cholmondeley and Daughters of Llanfairfechan";
const LARGE_AMOUNT = "1000000.00";

const NAME_KEY_PATTERN = /^(name|title|headline|description)$|[a-z](Name|Title)$/;
const AMOUNT_PATTERN = /^-?\d+\.\d{2}$/;
const NON_MONEY_KEY_PATTERN = /taxRate|percent|pct|quantity|qty|hours/i;

function lengthenValue(key, value) {
  if (typeof value !== "string" || value === "") return value;
  if (NAME_KEY_PATTERN.test(key) && value.length < NAME_LENGTH)
    return (value + NAME_FILLER).slice(0, NAME_LENGTH);
  const isAmount = AMOUNT_PATTERN.test(value) && !NON_MONEY_KEY_PATTERN.test(key);
  return isAmount && Number(value) !== 0 ? LARGE_AMOUNT : value;
}

/** Gives each name in a JSON response 60 characters, and each nonzero amount the value 1,000,000.00. */
export function lengthenResponse(body) {
  return JSON.stringify(JSON.parse(body, lengthenValue));
}
