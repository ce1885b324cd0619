import type { CallInput } from '../../../domain/calls/contract';
import type { SellerApplication } from '../../../domain/sellerApplication';
import { changeProfile, signInWithCode, type ProfileChange } from '../../services/account';
import { watchDocument } from '../../services/documents';
import { api } from './api';
import { calling, watching, writing } from './endpointKinds';

export const {
  useRequestCodeMutation,
  useSignInMutation,
  useCreateProfileMutation,
  useChooseRoleMutation,
  useChangeProfileMutation,
  useDeleteAccountMutation,
  useApplicationQuery,
  useApplyAsSellerMutation,
  usePaperLinkQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation({ queryFn: calling('requestCode') }),
    signIn: build.mutation({
      queryFn: writing(({ firebase }, attempt: CallInput<'verifyCode'>) =>
        signInWithCode(firebase, attempt),
      ),
    }),
    createProfile: build.mutation({ queryFn: calling('createProfile') }),
    chooseRole: build.mutation({ queryFn: calling('chooseRole') }),
    changeProfile: build.mutation({
      queryFn: writing(({ firebase }, { userId, ...change }: ProfileChange & { userId: string }) =>
        changeProfile(firebase, userId, change),
      ),
    }),
    deleteAccount: build.mutation({ queryFn: calling('deleteAccount') }),
    application: build.query<SellerApplication | null, string>(
      watching(({ firebase }, userId: string) =>
        watchDocument<SellerApplication>(firebase, `sellerApplications/${userId}`),
      ),
    ),
    applyAsSeller: build.mutation({ queryFn: calling('applyAsSeller') }),
    // The link expires, so it is not kept.
    paperLink: build.query({ queryFn: calling('linkToPaper'), keepUnusedDataFor: 0 }),
  }),
});
