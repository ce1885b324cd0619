import type { Role, SellerKind } from '../../domain/user';

export interface SampleAccount {
  id: string;
  phone: string;
  name: string;
  roles: Role[];
  sellerKind: SellerKind | null;
}

const account = (
  serial: number,
  name: string,
  part: SellerKind | 'seeker' | 'reviewer',
): SampleAccount => {
  const sellerKind = part === 'seeker' || part === 'reviewer' ? null : part;
  const roles: Role[] = ['seeker'];
  if (sellerKind) roles.push('seller');
  if (part === 'reviewer') roles.push('reviewer');
  return { id: `sample-${part}`, phone: `+91900000000${serial}`, name, roles, sellerKind };
};

export const SAMPLE_ACCOUNTS = {
  seeker: account(1, 'Ananya Rao', 'seeker'),
  owner: account(2, 'Srinivas Reddy', 'owner'),
  agent: account(3, 'Farah Siddiqui', 'agent'),
  builder: account(4, 'Neelgiri Stone Homes', 'builder'),
  reviewer: account(5, 'Kavitha Menon', 'reviewer'),
};
