import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { formatLink, type AppLink } from '../../domain/links';
import PushBanner from '../components/shell/PushBanner';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { pendingLinkChanged } from '../store/slices/phoneSlice';
import { bannerChanged } from '../store/slices/pushSlice';
import type { Routes } from './routes';

type Container = NavigationContainerRef<Routes>;

function navigateToLink(container: Container, { kind, id }: AppLink): void {
  switch (kind) {
    case 'listing':
      return container.navigate('Listing', { listingId: id });
    case 'thread':
      return container.navigate('Thread', { threadId: id });
    case 'report':
      return container.navigate('TitleReport', { listingId: id });
    case 'reports':
      return container.navigate('MyReports');
    case 'dashboard':
      return container.navigate('SellerDashboard');
    case 'verification':
      return container.navigate('SellerVerification');
  }
}

function isThreadOpen(container: Container, url: string): boolean {
  const route = container.getCurrentRoute();
  return route?.name === 'Thread' && url === formatLink('thread', Object(route.params).threadId);
}

/** Opens pending links and shows pushes. Render it only while a member's screens are mounted. */
export default function LinkHandler({ container }: { container: Container }): ReactElement | null {
  const dispatch = useAppDispatch();
  const pendingLink = useAppSelector(state => state.phone.pendingLink);
  const banner = useAppSelector(state => state.push.banner);
  const isRedundant = !!banner && isThreadOpen(container, banner.url);

  useEffect(() => {
    if (!pendingLink) return;
    navigateToLink(container, pendingLink);
    dispatch(pendingLinkChanged(null));
  }, [container, dispatch, pendingLink]);

  useEffect(() => {
    if (isRedundant) dispatch(bannerChanged(null));
  }, [dispatch, isRedundant]);

  return banner && !isRedundant ? <PushBanner message={banner} /> : null;
}
