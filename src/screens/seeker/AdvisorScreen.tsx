import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_TURN_LENGTH, type AdvisorTurn } from '../../../domain/advisor/turn';
import { LANGUAGES, type Language } from '../../../domain/language';
import AdvisorIntro from '../../components/advisor/AdvisorIntro';
import CorrectionSheet from '../../components/advisor/CorrectionSheet';
import MicButton from '../../components/advisor/MicButton';
import TurnRow from '../../components/advisor/TurnRow';
import VoiceStatus from '../../components/advisor/VoiceStatus';
import ChatHeader from '../../components/chat/ChatHeader';
import Composer from '../../components/chat/Composer';
import HistoryList from '../../components/chat/HistoryList';
import FlagSheet from '../../components/flags/FlagSheet';
import ChipTabs from '../../components/kit/ChipTabs';
import ConfirmSheet from '../../components/kit/ConfirmSheet';
import Page from '../../components/kit/Page';
import RoundButton from '../../components/kit/RoundButton';
import { theme } from '../../constants/theme';
import { ADVISOR_CONVERSATION_ID, useAdvisor } from '../../hooks/useAdvisor';
import { useOnline } from '../../hooks/useOnline';
import { useVoiceInput } from '../../hooks/useVoiceInput';
import { LANGUAGE_NAMES } from '../../i18n/i18n';
import { useClearAdvisorHistoryMutation } from '../../store/api/advisorApi';

const LANGUAGE_CHOICES = ['auto', ...LANGUAGES] as const;

export default function AdvisorScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [lang, setLang] = useState<Language | null>(null);
  const { history, turns, isBusy, sendTurn } = useAdvisor(lang);
  const voice = useVoiceInput(lang, sendTurn);
  const [clearHistory] = useClearAdvisorHistoryMutation();
  const [isClearing, setIsClearing] = useState(false);
  const [selectedTurn, setSelectedTurn] = useState<AdvisorTurn>();
  const closeTurnSheet = (): void => setSelectedTurn(undefined);

  const clearButton = turns.length > 0 && (
    <RoundButton
      icon="trash-outline"
      label={t('advisor.clear')}
      onPress={() => setIsClearing(true)}
    />
  );

  return (
    <Page isTab title={t('common.tabs.Advisor')} action={clearButton}>
      <ChatHeader style={styles.languages}>
        <ChipTabs
          label={t('profile.language')}
          values={LANGUAGE_CHOICES}
          labelOf={choice => (choice === 'auto' ? t('advisor.auto') : LANGUAGE_NAMES[choice])}
          chosen={lang ?? 'auto'}
          onChoose={choice => setLang(choice === 'auto' ? null : choice)}
        />
      </ChatHeader>
      <HistoryList
        history={history}
        items={turns}
        anchorId={turns.filter(turn => turn.role !== 'assistant').at(-1)?.id}
        renderItem={({ item, index }) => (
          <TurnRow
            turn={item}
            isLatest={!isBusy && index >= turns.length - 2}
            onAcceptSuggestion={label => sendTurn(label, 'suggestion')}
            onOpenSheet={setSelectedTurn}
          />
        )}
        empty={<AdvisorIntro onSelect={sendTurn} />}
      />
      <VoiceStatus voice={voice} />
      <Composer
        conversationId={ADVISOR_CONVERSATION_ID}
        label={t('advisor.placeholder')}
        maxLength={MAX_TURN_LENGTH}
        isBusy={isBusy}
        accessory={
          <MicButton voice={voice} disabled={!isOnline || isBusy || voice.isTranscribing} />
        }
        onSend={sendTurn}
      />
      {selectedTurn?.role === 'user' && (
        <CorrectionSheet
          initialText={selectedTurn.text}
          onSubmit={text => sendTurn(text, 'correction')}
          onClose={closeTurnSheet}
        />
      )}
      {selectedTurn?.role === 'assistant' && (
        <FlagSheet kind="answer" subjectId={selectedTurn.id} onClose={closeTurnSheet} />
      )}
      {isClearing && (
        <ConfirmSheet
          needsNetwork
          title={t('advisor.clear')}
          text={t('advisor.clearText')}
          onConfirm={() => clearHistory({}).unwrap()}
          onClose={() => setIsClearing(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  languages: { paddingHorizontal: theme.space.lg, paddingVertical: theme.space.sm },
});
