import { useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { TextField } from '../../components/TextField';
import { spacing } from '../../config/theme';
import { getRejectionReason } from '../../math/parseResult';
import { NameField, ZoneField } from './LocationFormParts';
import { formatCoordinate } from './location';
import type { CoordinateFieldsState } from './useCoordinateFields';
import type { LocationForm } from './useLocationForm';

const HINT_FRACTION_DIGITS = 5;

type Props = { fields: CoordinateFieldsState; form: LocationForm };

export function CoordinateFields({ fields, form }: Props) {
  const { texts, results, changeText, applyPair } = fields;
  const latInput = useRef<TextInput>(null);
  const lonInput = useRef<TextInput>(null);

  // The numeric keypads lack a minus sign on iOS and letters on both platforms. This type has both
  // on iOS, and Android shows its full keyboard for it.
  const getFieldProps = (field: keyof typeof texts) => ({
    keyboardType: 'numbers-and-punctuation' as const,
    value: texts[field],
    error: form.hasSubmitted ? getRejectionReason(results[field]) : undefined,
    onChangeText: (text: string) => changeText(field, text),
  });
  const getCoordinateProps = (axis: 'lat' | 'lon') => {
    const result = results[axis];
    return {
      ...getFieldProps(axis),
      hint: result.ok
        ? `Reads as ${formatCoordinate(result.value, axis, HINT_FRACTION_DIGITS)}`
        : undefined,
      onBlur: () => applyPair(texts[axis]),
    };
  };

  return (
    <View style={styles.fields}>
      <NameField form={form} onSubmit={() => latInput.current?.focus()} />
      <TextField
        ref={latInput}
        label="Latitude"
        placeholder="51.5 or 51° 30′ N, or paste both"
        returnKeyType="next"
        onSubmitEditing={() => lonInput.current?.focus()}
        {...getCoordinateProps('lat')}
      />
      <TextField
        ref={lonInput}
        label="Longitude"
        placeholder="−0.12 or 0° 7′ 12″ W"
        returnKeyType="done"
        {...getCoordinateProps('lon')}
      />
      <TextField
        label="Elevation (optional)"
        placeholder="Metres above sea level"
        returnKeyType="done"
        {...getFieldProps('elevation')}
      />
      <ZoneField form={form} />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
