import { paperFile, photoFile } from './files';
import { expect } from './fixtures';

export async function openDashboard(phone) {
  await phone.tab('Profile');
  await phone.tap('My listings');
}

export async function openQueue(phone, queue?) {
  await phone.tab('Profile');
  await phone.tap(/^Review queue/);
  if (queue) await phone.choose(new RegExp(`^${queue}`));
}

export async function addPaper(phone, kind) {
  await phone.tap(new RegExp(`^${kind}`));
  await phone.pickFiles('Choose a photo', await paperFile(kind));
  await expect(phone.button(`Open ${kind}`)).toBeVisible();
}

export async function fillPlace(phone, type = 'Apartment') {
  await phone.choose(type);
  await phone.tap(/^Locality/);
  await phone.type('Search a locality', 'kondapoor');
  await phone.tap('Kondapur');
  await phone.type('Street or project', 'Botanical Garden Road');
}

export async function fillFigures(phone) {
  await phone.choose('2');
  await phone.type('Area', '1,200 sft');
  await phone.type('Price', '60,00,000');
}

export async function fillFiles(phone) {
  await phone.pickFiles('Add photos', await photoFile());
  await addPaper(phone, 'Sale deed');
  await phone.type('Owner’s name', 'Lakshmi Devi');
}

export async function enterChecks(
  phone,
  { rera = 'Pass', water = 'Clear', ownership = 'Pass' } = {},
) {
  await phone.choose(rera, 'RERA registration');
  await phone.choose(water, 'Water body');
  await phone.choose(ownership, 'Ownership');
}
