import { UNSTATED } from '../../../dev/seed/catalogue/details';

export const FLAT = {
  ...UNSTATED,
  type: 'apartment',
  mode: 'sale',
  locality: 'Gachibowli',
  address: 'Champa Court, Road No. 2',
  areaSqft: 1200,
  price: 60_00_000,
  bhk: 2,
  title: '2 BHK flat with a wide balcony',
};

export const RENTAL = { ...FLAT, mode: 'rent', price: 30_000, furnishing: 'semi' };
export const PLOT = { ...FLAT, type: 'plot', bhk: null };
export const LAUNCH = {
  ...FLAT,
  isNewLaunch: true,
  reraId: 'P99900000001',
  builderName: 'Tangedu Habitats',
  possessionDate: '2029-06-30',
  configurations: [2, 3],
};

export const photo = id => ({
  id,
  kind: 'photo',
  storagePath: `${id}.jpg`,
  thumbPath: `${id}-s.jpg`,
});
export const video = id => ({ id, kind: 'video', storagePath: `${id}.mp4`, thumbPath: null });
export const paper = (id, kind = 'saleDeed') => ({ id, kind, storagePath: `${id}.pdf` });

export const SUBMISSION = {
  details: FLAT,
  ownership: { ownerName: 'Srinivas Reddy', surveyNumber: '41/2', doorNumber: '' },
  media: [photo('front'), photo('hall'), video('tour')],
  papers: [paper('deed'), paper('tax', 'taxReceipt')],
};
