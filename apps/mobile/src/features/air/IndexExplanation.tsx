import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ModalSheet } from '@/components/ModalSheet';
import { RoundIconButton } from '@/components/RoundIconButton';

import { BandScale } from './BandScale';

const TOPICS = ['stations', 'particles', 'sensitive'] as const;

/** An info button and the sheet that it opens. */
export function IndexExplanation(): ReactElement {
  const { t } = useTranslation('air', { keyPrefix: 'explanation' });
  const [isOpen, setIsOpen] = useState(false);

  function openDataSources(): void {
    setIsOpen(false);
    router.navigate('/data-sources');
  }

  return (
    <>
      <RoundIconButton
        icon="information-circle-outline"
        label={t('title')}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet visible={isOpen} title={t('title')} onClose={() => setIsOpen(false)}>
        <AppText>{t('summary')}</AppText>
        <BandScale describeBand={(band) => t(`band.${band}`)} />
        {TOPICS.map((topic) => (
          <View key={topic}>
            <AppText variant="label" role="heading">
              {t(`${topic}.title`)}
            </AppText>
            <AppText secondary>{t(`${topic}.message`)}</AppText>
          </View>
        ))}
        <ActionButton variant="tonal" label={t('sources')} onPress={openDataSources} />
      </ModalSheet>
    </>
  );
}
