export const SECTION_CHECKS = {
  landRecords: ['deedChain', 'ownerMatch', 'prohibitedList', 'taxPaid'],
  encumbrance: ['encumbranceCertificate', 'mortgageSearch'],
  litigation: ['courts', 'tribunals'],
  approvals: ['layoutApproval', 'buildingPermission', 'occupancyCertificate', 'lakeZone'],
} as const;

export type ReportSection = keyof typeof SECTION_CHECKS;
export type TitleCheck = (typeof SECTION_CHECKS)[ReportSection][number];

export const REPORT_SECTIONS = Object.keys(SECTION_CHECKS) as ReportSection[];
export const TITLE_CHECKS: TitleCheck[] = Object.values(SECTION_CHECKS).flat();
