import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ListingKey } from '../../domain/queries/sellerQueries';
import type { SellerApplication } from '../../domain/sellerApplication';
import type { ReportOrder } from '../../domain/titleReport/purchase';
import type { AttachmentKind } from '../services/attachments';

export type TabRoutes = {
  Home: undefined;
  Shortlist: undefined;
  Advisor: undefined;
  Messages: undefined;
  Profile: undefined;
};
export type TabName = keyof TabRoutes;

export const LEGAL_PAGES = ['terms', 'privacy', 'contact', 'credits'] as const;

export interface PrivateFile {
  kind: AttachmentKind;
  storagePath: string;
  contentType: string;
}

export type Routes = {
  SignIn: undefined;
  Arrival: undefined;
  Welcome: undefined;
  Legal: { page: (typeof LEGAL_PAGES)[number] };
  Tabs: NavigatorScreenParams<TabRoutes>;
  Listing: { listingId: string };
  Photos: { paths: string[]; index: number };
  Video: { storagePath: string };
  Compare: undefined;
  SavedSearches: undefined;
  Thread: { threadId: string };
  Enquiries: { listingId: string };
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  TitleReport: { listingId: string };
  ReportPdf: { pdfPath: string };
  MyReports: undefined;
  SellerVerification: undefined;
  SellerDashboard: undefined;
  ListingEditor: { listingId: string };
  Camera: { formId: string; kind: AttachmentKind };
  Paper: PrivateFile;
  ReviewQueue: undefined;
  ReviewListing: ListingKey;
  ReviewOrder: { order: ReportOrder };
  ReviewSeller: { application: SellerApplication };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
