import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatLatitude, formatLongitude } from '../../utils/birthFormat';
import { RowFill } from '../ui/Row';
import { LATITUDE_ERRORS, LONGITUDE_ERRORS } from './formMessages';
import { NumberField } from './NumberField';

export function CoordinateFields({ draft, latitude, longitude, onChange }) {
  return (
    <View style={styles.fields}>
      <RowFill>
        <NumberField
          label="Latitude"
          value={draft.latitudeText}
          parsed={latitude}
          errorMessages={LATITUDE_ERRORS}
          formatValue={formatLatitude}
          emptyHint="South is negative."
          onChangeText={(latitudeText) => onChange({ latitudeText })}
        />
      </RowFill>
      <RowFill>
        <NumberField
          label="Longitude"
          value={draft.longitudeText}
          parsed={longitude}
          errorMessages={LONGITUDE_ERRORS}
          formatValue={formatLongitude}
          emptyHint="West is negative."
          onChangeText={(longitudeText) => onChange({ longitudeText })}
        />
      </RowFill>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.md },
});
