import { object, type InferType } from 'yup';
import { choiceField, publicTextField } from '../fields';
import { LANGUAGES } from '../language';
import { detailsSchema, type ListingDetails } from '../listing/details';

export const MAX_DRAFT_NOTES_LENGTH = 1000;

export const listingFactsSchema = detailsSchema.omit(['title', 'description']);

export type ListingFacts = InferType<typeof listingFactsSchema>;
export type ListingText = Pick<ListingDetails, 'title' | 'description'>;

export const draftOptionsSchema = object({
  notes: publicTextField(MAX_DRAFT_NOTES_LENGTH),
  lang: choiceField(LANGUAGES),
});
