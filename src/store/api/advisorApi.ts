import { api } from './api';
import { calling } from './endpointKinds';

export const {
  useAskAdvisorMutation,
  useClearAdvisorHistoryMutation,
  useTranscribeVoiceMutation,
  useDraftListingMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    askAdvisor: build.mutation({ queryFn: calling('askAdvisor') }),
    clearAdvisorHistory: build.mutation({ queryFn: calling('clearAdvisorHistory') }),
    transcribeVoice: build.mutation({ queryFn: calling('transcribeVoice') }),
    draftListing: build.mutation({ queryFn: calling('draftListing') }),
  }),
});
