import { Fragment } from 'react';
import { RowGroup } from '../../components/RowGroup';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { useDeferredMount } from '../../hooks/useDeferredMount';
import { useTranslator } from '../../hooks/useTranslator';
import { GLOSSARY_SECTIONS } from '../../lib/lessons/glossary';
import { GlossaryEntry } from './GlossaryEntry';

const SECTIONS = Object.entries(GLOSSARY_SECTIONS);

function GlossarySections() {
  const t = useTranslator();
  const isFullyMounted = useDeferredMount();
  const sections = isFullyMounted ? SECTIONS : SECTIONS.slice(0, 1);
  return sections.map(([sectionId, termIds]) => (
    <Fragment key={sectionId}>
      <SectionLabel title={t(`glossary.sections.${sectionId}`)} />
      <RowGroup>
        {termIds.map((termId) => (
          <GlossaryEntry key={termId} termId={termId} />
        ))}
      </RowGroup>
    </Fragment>
  ));
}

export function GlossaryScreen() {
  const t = useTranslator();
  return (
    <Screen header={<StackHeader title={t('lessons.glossary')} />}>
      <ScreenScrollView>
        <GlossarySections />
      </ScreenScrollView>
    </Screen>
  );
}
