import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listVisitSlots } from '../../../domain/messaging/visit';
import type { Millis } from '../../../domain/time';
import { formatIndianTime } from '../../../domain/wording/indianTime';
import { useLanguage } from '../../hooks/useLanguage';
import ChipTabs from '../kit/ChipTabs';
import Choices from '../kit/Choices';
import ConfirmSheet from '../kit/ConfirmSheet';

interface Props {
  onPropose: (startsAt: Millis) => Promise<unknown>;
  onClose: () => void;
}

export default function VisitSheet({ onPropose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const [days] = useState(() => listVisitSlots(Date.now()));
  const [dayIndex, setDayIndex] = useState(0);
  const [selectedSlot, setSelectedSlot] = useState(0);
  const slots = days[dayIndex] ?? [];

  return (
    <ConfirmSheet
      needsNetwork
      look="go"
      title={t('visit.propose')}
      text={t('visit.indianTime')}
      disabled={!slots.includes(selectedSlot)}
      onConfirm={() => onPropose(selectedSlot)}
      onClose={onClose}>
      <ChipTabs
        ground="tile"
        label={t('visit.day')}
        values={[...days.keys()]}
        labelOf={index => formatIndianTime(days[index]?.[0] ?? 0, lang, 'day')}
        chosen={dayIndex}
        onChoose={setDayIndex}
      />
      <Choices
        segmented
        label={t('visit.time')}
        values={slots}
        labelOf={slot => formatIndianTime(slot, lang, 'time')}
        chosen={selectedSlot}
        onChoose={setSelectedSlot}
      />
    </ConfirmSheet>
  );
}
