import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CountryRescueNumbers } from '@/constants/rescueNumbers';
import { useRescueActions } from '@/hooks/useRescueActions';
import type { RescuePosition } from '@/lib/rescue/rescuePosition';

import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { SheetFrame } from '../common/SheetFrame';
import { CallButtons } from './CallButtons';
import { CountryList } from './CountryList';
import { MissingPositionCard } from './MissingPositionCard';
import { PositionButtons } from './PositionButtons';
import { PositionCard } from './PositionCard';
import { UndialledNumber } from './UndialledNumber';

interface RescueSheetProps {
  riderPosition: RescuePosition | null;
  onClose(): void;
}

export function RescueSheet({ riderPosition, onClose }: RescueSheetProps) {
  // Not stored: a choice from an earlier trip would dial the wrong country's number.
  const [chosenCountry, setChosenCountry] = useState<CountryRescueNumbers | null>(null);
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const rescue = useRescueActions({ riderPosition, chosenCountry });

  if (isChoosingCountry) {
    const closeCountryList = () => setIsChoosingCountry(false);
    return (
      // The key gives each step its own scroll position.
      <SheetFrame
        key="country"
        title="Where are you?"
        accessory={<IconButton label="Back" icon="chevron-back" onPress={closeCountryList} />}
        onClose={closeCountryList}
      >
        <CountryList
          detectedCountry={rescue.detectedCountry}
          chosenCountry={chosenCountry}
          onSelect={(country) => {
            setChosenCountry(country);
            closeCountryList();
          }}
        />
      </SheetFrame>
    );
  }

  const countryName = (chosenCountry ?? rescue.detectedCountry)?.name ?? 'Country';
  return (
    <SheetFrame
      key="rescue"
      title="Rescue"
      accessory={
        <Chip label={countryName} icon="chevron-down" onPress={() => setIsChoosingCountry(true)} />
      }
      onClose={onClose}
    >
      <UndialledNumber phoneNumber={rescue.undialledNumber} />
      <CallButtons contacts={rescue.contacts} onCall={rescue.callNumber} />
      {riderPosition && <PositionCard position={riderPosition} />}
      {rescue.ownPosition ? (
        <PositionCard position={rescue.ownPosition} />
      ) : (
        <MissingPositionCard />
      )}
      <PositionButtons
        isDisabled={!rescue.hasPosition}
        onCopy={rescue.copyPosition}
        onSend={rescue.sendPosition}
      />
      <AppText variant="caption" color="secondaryText" style={styles.note}>
        Opens the dialler. No one is alerted until you call.
      </AppText>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
