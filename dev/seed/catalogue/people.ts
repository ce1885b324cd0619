import type { SellerKind } from '../../../domain/user';
import type { SampleAccount } from '../accounts';

const seller = (serial: number, name: string, sellerKind: SellerKind | null): SampleAccount => ({
  id: `sample-seller-${serial}`,
  phone: `+9190000000${serial}`,
  name,
  roles: ['seeker', 'seller'],
  sellerKind,
});

export const OTHER_SELLERS = [
  seller(11, 'Lakshmi Prasanna', 'owner'),
  seller(12, 'Mohammed Irfan', 'owner'),
  seller(13, 'Venkat Ramana', 'owner'),
  seller(14, 'Deepa Agarwal', 'owner'),
  seller(15, 'Joseph Anthony', 'owner'),
  seller(16, 'Harpreet Kaur', 'owner'),
  seller(17, 'Naveen Goud', 'agent'),
  seller(18, 'Swathi Kulkarni', 'agent'),
];

export const OTHER_BUILDERS = [
  seller(21, 'Palapitta Developers', 'builder'),
  seller(22, 'Tangedu Habitats', 'builder'),
  seller(23, 'Ratnagarbha Living', 'builder'),
];

const createSeeker = (serial: number, name: string): SampleAccount => ({
  ...seller(serial, name, null),
  id: `sample-seeker-${serial}`,
  roles: ['seeker'],
});

/** Keyed by the language of their messages. */
export const OTHER_SEEKERS = {
  telugu: createSeeker(51, 'Sai Kiran'),
  hindi: createSeeker(52, 'Pooja Sharma'),
};

/** Holds whatever `npm run seed` loads. */
export const TABLE_SELLER = seller(41, 'Imported Listings', 'agent');

/** Not verified yet: their applications wait for the reviewer. */
export const APPLICANTS: [SampleAccount, SellerKind][] = [
  [seller(31, 'Rohit Varma', null), 'owner'],
  [seller(32, 'Sameera Begum', null), 'agent'],
];

/** The owners whom agents act for. */
export const CLIENT_NAMES = [
  'Padmaja Naidu',
  'Ramesh Yadav',
  'Syed Abdul Kareem',
  'Sunitha Chary',
  'Anil Kumar Jain',
  'Bhaskar Raju',
];

/** Well formed, but the state has no district 999. */
export const sampleReraId = (holder: 'project' | 'agent', serial: number): string =>
  `${holder === 'project' ? 'P' : 'A'}999${String(serial).padStart(8, '0')}`;
