import { array, boolean, number, object, string, type InferType, type Schema } from 'yup';
import { readArea } from '../area';
import {
  choiceField,
  countField,
  createDateField,
  problem,
  publicTextField,
  reraIdField,
  typedNumberField,
} from '../fields';
import { distanceKm } from '../geo';
import { localityByName } from '../localities/localities';
import { readPrice } from '../money';

export const PROPERTY_TYPES = ['apartment', 'villa', 'house', 'plot'] as const;
export const MODES = ['sale', 'rent'] as const;
export const FURNISHINGS = ['unfurnished', 'semi', 'furnished'] as const;
export const AREA_BASES = ['carpet', 'builtUp', 'superBuiltUp'] as const;
// prettier-ignore
export const FACINGS = ['east', 'west', 'north', 'south', 'northEast', 'northWest', 'southEast', 'southWest'] as const;

export type PropertyType = (typeof PROPERTY_TYPES)[number];
export type Mode = (typeof MODES)[number];
export type Furnishing = (typeof FURNISHINGS)[number];
export type Facing = (typeof FACINGS)[number];

export const MIN_AREA_SQFT = 50;
export const MAX_AREA_SQFT = 1_000_000;
/** ₹10,000 crore. */
export const MAX_PRICE = 100_000_000_000;
export const MAX_BHK = 12;
export const MAX_PIN_DISTANCE_KM = 10;
export const MAX_LENGTH = { title: 100, description: 2000, address: 200, builderName: 80 } as const;

/** The three answers that decide which other questions a listing is asked. */
export interface ListingShape {
  type: PropertyType | null;
  mode: Mode | null;
  isNewLaunch: boolean;
}

const isBuilt = ({ type }: ListingShape): boolean => type !== 'plot';
const isLaunch = ({ mode, isNewLaunch }: ListingShape): boolean => mode === 'sale' && isNewLaunch;

const FITS = {
  isNewLaunch: shape => shape.mode === 'sale',
  builderName: isLaunch,
  possessionDate: isLaunch,
  configurations: shape => isLaunch(shape) && isBuilt(shape),
  reraId: shape => shape.mode === 'sale',
  bhk: isBuilt,
  areaBasis: isBuilt,
  parking: isBuilt,
  floor: shape => shape.type === 'apartment' && !isLaunch(shape),
  ageYears: shape => isBuilt(shape) && !isLaunch(shape),
  deposit: shape => shape.mode === 'rent',
  furnishing: shape => shape.mode === 'rent' && isBuilt(shape),
} satisfies Record<string, (shape: ListingShape) => boolean>;

export const fieldFits = (field: keyof typeof FITS, shape: ListingShape): boolean =>
  FITS[field](shape);

/** Where the field does not fit, a form drops what was typed and the server refuses a value. */
function whereItFits<Field extends Schema>(
  name: keyof typeof FITS,
  field: Field,
  whenMissing?: 'required' | 'choose',
): Field {
  return field.when(['type', 'mode', 'isNewLaunch'], ([type, mode, isNewLaunch], schema) => {
    if (!fieldFits(name, { type, mode, isNewLaunch })) {
      return schema
        .transform(() => null)
        .test('unfit', problem('notApplicable'), value => value === null);
    }
    return whenMissing ? schema.required(problem(whenMissing)) : schema;
  });
}

const rupees = typedNumberField(readPrice)
  .integer(problem('notWholeNumber'))
  .min(1, problem('priceRange'))
  .max(MAX_PRICE, problem('priceRange'));

const pin = object({ lat: number().required(), lng: number().required() })
  .exact()
  .defined()
  .nullable()
  .test('near', problem('pinFarFromLocality'), (point, { parent }) => {
    const locality = localityByName(parent.locality);
    if (!point || !locality) return true;
    const isOnEarth = Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180;
    return isOnEarth && distanceKm(point, locality) <= MAX_PIN_DISTANCE_KM;
  });

/** What a seller says about a property in public. */
export const detailsSchema = object({
  type: choiceField(PROPERTY_TYPES),
  mode: choiceField(MODES),
  isNewLaunch: boolean()
    .required()
    .when('mode', ([mode], schema) =>
      mode === 'sale' ? schema : schema.transform(() => false).isFalse(problem('notApplicable')),
    ),
  locality: string()
    .required(problem('required'))
    .test('known', problem('unknownLocality'), name => !name || !!localityByName(name)),
  address: publicTextField(MAX_LENGTH.address).required(problem('required')),
  /** The exact spot, if the seller set one. */
  pin,

  areaSqft: typedNumberField(readArea)
    .required(problem('required'))
    .min(MIN_AREA_SQFT, problem('areaRange'))
    .max(MAX_AREA_SQFT, problem('areaRange')),
  price: rupees.required(problem('required')),
  bhk: whereItFits('bhk', countField(1, MAX_BHK), 'choose'),
  reraId: whereItFits('reraId', reraIdField('project')).when('isNewLaunch', ([launch], schema) =>
    launch ? schema.required(problem('required')) : schema,
  ),
  builderName: whereItFits(
    'builderName',
    publicTextField(MAX_LENGTH.builderName).nullable(),
    'required',
  ),
  /** YYYY-MM-DD. */
  possessionDate: whereItFits('possessionDate', createDateField(), 'choose'),
  /** Every BHK size that a launch offers. `bhk`, `areaSqft` and `price` describe one of them. */
  configurations: whereItFits(
    'configurations',
    array(number().required().integer().min(1).max(MAX_BHK))
      .defined()
      .nullable()
      .min(1, problem('choose'))
      .max(MAX_BHK),
    'choose',
  ),
  deposit: whereItFits('deposit', rupees),
  furnishing: whereItFits('furnishing', choiceField(FURNISHINGS).nullable(), 'choose'),
  areaBasis: whereItFits('areaBasis', choiceField(AREA_BASES).nullable()),
  floor: whereItFits('floor', countField(0, 99)),
  ageYears: whereItFits('ageYears', countField(0, 99)),
  parking: whereItFits('parking', countField(0, 99)),
  facing: choiceField(FACINGS).nullable(),

  title: publicTextField(MAX_LENGTH.title).required(problem('required')),
  description: publicTextField(MAX_LENGTH.description),
}).exact();

export type ListingDetails = InferType<typeof detailsSchema>;
export type DetailField = keyof ListingDetails;

export const DETAIL_FIELDS = Object.keys(detailsSchema.fields) as DetailField[];
