import { useState } from 'react';
import type { Verdict } from '@/core/fitnessTest';
import { useOwnProfile } from '@/lib/hooks/useServices';
import { Column, Page } from '../shell/Page';
import { TestInstructions } from './TestInstructions';
import { TestResult } from './TestResult';
import { TestUnderWay } from './TestUnderWay';

export function FitnessTestPage() {
  const [stage, setStage] = useState<'instructions' | 'underWay' | Verdict>('instructions');
  const maxHr = useOwnProfile()?.max_hr;
  const startOver = () => setStage('instructions');
  if (!maxHr) return null;
  return (
    <Page title="Fitness test">
      <Column key={String(stage)}>
        {stage === 'instructions' && <TestInstructions maxHr={maxHr} onStart={() => setStage('underWay')} />}
        {stage === 'underWay' && <TestUnderWay maxHr={maxHr} onVerdict={setStage} onAbandon={startOver} />}
        {typeof stage === 'object' && <TestResult verdict={stage} onRetake={startOver} />}
      </Column>
    </Page>
  );
}
