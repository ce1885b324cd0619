import { useState, type ReactElement } from 'react';
import {
  getMicrophoneSource,
  MICROPHONE_SOURCES,
  setMicrophoneSource,
  type MicrophoneSource,
} from '../device/microphoneSource';
import Choice from './Choice';
import Section from './Section';

const MODELS_DIRECTORY: string | undefined = import.meta.env.SPEECH_MODELS_DIRECTORY;

const SOURCE_LABELS: Record<MicrophoneSource, string> = {
  hardware: 'Microphone',
  en: 'English',
  hi: 'Hindi',
  te: 'Telugu',
};

export default function VoiceSection(): ReactElement {
  const [selectedSource, setSelectedSource] = useState(getMicrophoneSource);

  function selectSource(source: MicrophoneSource): void {
    setMicrophoneSource(source);
    setSelectedSource(source);
  }

  return (
    <Section title="Voice">
      <p className="note">
        {MODELS_DIRECTORY
          ? `Using the speech models in ${MODELS_DIRECTORY}.`
          : 'Using the tiny test model. It knows the sample clips and cannot understand a human voice.'}
      </p>
      <div className="row">
        <Choice
          label="What the phones hear"
          options={MICROPHONE_SOURCES}
          chosen={selectedSource}
          nameOf={source => SOURCE_LABELS[source]}
          onChoose={selectSource}
        />
      </div>
      <p className="note" aria-live="polite">
        {selectedSource === 'hardware'
          ? 'The phones hear your real microphone. Choose a language to play them a sample clip instead.'
          : 'The phones hear a sample clip that asks for a 2 BHK flat in Gachibowli under ₹50 lakh; you won’t hear it. Hold the advisor’s microphone button until the clip ends, about 5 seconds.'}
      </p>
    </Section>
  );
}
