import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { ProfileContext } from '../contexts/ProfileContext';
import { useAppSelector } from '../hooks/useStore';
import ArrivalScreen from '../screens/account/ArrivalScreen';
import BlockedUsersScreen from '../screens/account/BlockedUsersScreen';
import DeleteAccountScreen from '../screens/account/DeleteAccountScreen';
import LegalScreen from '../screens/account/LegalScreen';
import SignInScreen from '../screens/account/SignInScreen';
import WelcomeScreen from '../screens/account/WelcomeScreen';
import EnquiriesScreen from '../screens/messages/EnquiriesScreen';
import ThreadScreen from '../screens/messages/ThreadScreen';
import MyReportsScreen from '../screens/reports/MyReportsScreen';
import ReportPdfScreen from '../screens/reports/ReportPdfScreen';
import TitleReportScreen from '../screens/reports/TitleReportScreen';
import ReviewListingScreen from '../screens/reviewer/ReviewListingScreen';
import ReviewOrderScreen from '../screens/reviewer/ReviewOrderScreen';
import ReviewQueueScreen from '../screens/reviewer/ReviewQueueScreen';
import ReviewSellerScreen from '../screens/reviewer/ReviewSellerScreen';
import CompareScreen from '../screens/seeker/CompareScreen';
import ListingScreen from '../screens/seeker/ListingScreen';
import PhotosScreen from '../screens/seeker/PhotosScreen';
import SavedSearchesScreen from '../screens/seeker/SavedSearchesScreen';
import VideoScreen from '../screens/seeker/VideoScreen';
import CameraScreen from '../screens/seller/CameraScreen';
import ListingEditorScreen from '../screens/seller/ListingEditorScreen';
import PaperScreen from '../screens/seller/PaperScreen';
import SellerDashboardScreen from '../screens/seller/SellerDashboardScreen';
import SellerVerificationScreen from '../screens/seller/SellerVerificationScreen';
import LinkHandler from './LinkHandler';
import { renderScreenLayout } from './renderScreenLayout';
import type { Routes } from './routes';
import Tabs from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator<Routes>();

const MEMBER_SCREENS = (
  <>
    <Screen name="Tabs" component={Tabs} />
    <Screen name="Listing" component={ListingScreen} />
    <Screen name="Photos" component={PhotosScreen} />
    <Screen name="Video" component={VideoScreen} />
    <Screen name="Compare" component={CompareScreen} />
    <Screen name="SavedSearches" component={SavedSearchesScreen} />
    <Screen name="Thread" component={ThreadScreen} />
    <Screen name="Enquiries" component={EnquiriesScreen} />
    <Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Screen name="TitleReport" component={TitleReportScreen} />
    <Screen name="ReportPdf" component={ReportPdfScreen} />
    <Screen name="MyReports" component={MyReportsScreen} />
    <Screen name="SellerVerification" component={SellerVerificationScreen} />
    <Screen name="SellerDashboard" component={SellerDashboardScreen} />
    <Screen name="ListingEditor" component={ListingEditorScreen} />
    <Screen name="Camera" component={CameraScreen} />
    <Screen name="Paper" component={PaperScreen} />
  </>
);

const REVIEWER_SCREENS = (
  <>
    <Screen name="ReviewQueue" component={ReviewQueueScreen} />
    <Screen name="ReviewListing" component={ReviewListingScreen} />
    <Screen name="ReviewOrder" component={ReviewOrderScreen} />
    <Screen name="ReviewSeller" component={ReviewSellerScreen} />
  </>
);

/** A screen exists only while its user may use it, so losing a role also closes its screens. */
export default function RootStack(): ReactElement {
  const { userId, profile } = useAppSelector(state => state.session);
  const container = useNavigationContainerRef<Routes>();
  const [readyUserId, setReadyUserId] = useState<string>();
  return (
    <ProfileContext value={profile ?? null}>
      <NavigationContainer
        key={profile?.id}
        ref={container}
        onReady={() => setReadyUserId(profile?.id)}
        documentTitle={{ enabled: false }}>
        <Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
          {!userId && <Screen name="SignIn" component={SignInScreen} />}
          {!!userId && profile === undefined && <Screen name="Arrival" component={ArrivalScreen} />}
          {profile === null && <Screen name="Welcome" component={WelcomeScreen} />}
          {profile && MEMBER_SCREENS}
          {profile?.roles.includes('reviewer') && REVIEWER_SCREENS}
          <Screen name="Legal" component={LegalScreen} />
        </Navigator>
      </NavigationContainer>
      {profile && profile.id === readyUserId && <LinkHandler container={container} />}
    </ProfileContext>
  );
}
