import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { ModalSheet } from '@/components/ModalSheet';
import { Section } from '@/components/Section';
import { joinPhrases } from '@/i18n/phrases';

import { POLLUTANT_CODES, POLLUTANT_MESSAGE_KEYS, POLLUTANT_SYMBOLS } from '../pollutants';
import type { CurrentReading } from '../reading/current-reading';
import { PollutantDetails } from './PollutantDetails';
import { PollutantRow } from './PollutantRow';

export function PollutantList({ reading, isStale }: CurrentReading): ReactElement {
  const { t } = useTranslation('air');
  // The code outlasts `isOpen`, so that the sheet keeps its content while it fades out.
  const [sheet, setSheet] = useState({ code: reading.mainPollutant, isOpen: false });
  return (
    <Section title={t('pollutants.title')}>
      <ListCard>
        {POLLUTANT_CODES.map((code) => (
          <PollutantRow
            key={code}
            code={code}
            pollutant={reading.pollutants[code]}
            isStale={isStale}
            onPress={() => setSheet({ code, isOpen: true })}
          />
        ))}
      </ListCard>
      <AppText variant="caption" secondary>
        {t('pollutants.hint')}
      </AppText>
      <ModalSheet
        visible={sheet.isOpen}
        title={joinPhrases([
          POLLUTANT_SYMBOLS[sheet.code],
          t(`${POLLUTANT_MESSAGE_KEYS[sheet.code]}.name`),
        ])}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      >
        <PollutantDetails code={sheet.code} reading={reading} isStale={isStale} />
      </ModalSheet>
    </Section>
  );
}
