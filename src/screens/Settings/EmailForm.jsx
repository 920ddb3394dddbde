import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { object, string } from 'yup';
import { describeError, getErrorCode } from '../../api/errors';
import { ActionButton } from '../../components/common/ActionButton';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { Caption, ThemedText } from '../../components/common/ThemedText';
import { FONT_FAMILY, RADIUS } from '../../config/theme';
import { useRuntime } from '../../hooks/useRuntime';
import { selectIsConnected } from '../../store/deviceSlice';

const LABEL = 'Also send it by email';
const INVALID_MESSAGE = 'Enter an address like name@example.com.';
// DigestRequest's limit in openapi.yaml.
const MAX_EMAIL_LENGTH = 254;

const FORM_OPTIONS = {
  defaultValues: { email: '' },
  resolver: yupResolver(
    object({
      email: string()
        .trim()
        .required(INVALID_MESSAGE)
        .max(MAX_EMAIL_LENGTH, 'That address is too long.')
        .email(INVALID_MESSAGE)
        // yup accepts a domain without a dot.
        .matches(/@.+\../, INVALID_MESSAGE),
    }),
  ),
};

const MESSAGES_BY_ERROR_CODE = {
  invalid_request: "Mail can't be sent to that address. Check it and try again.",
  rate_limited: 'Too many confirmation links were sent. Try again tomorrow.',
};

/** Asks before the screen is left with an address that is typed but not saved. */
function DiscardGuard({ hasDraft }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasDraft, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      icon="email-edit-outline"
      title="Discard this address?"
      message="You haven't sent its confirmation link yet."
      confirmAction={{ label: 'Discard', onPress: () => navigation.dispatch(blockedAction) }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}

export function EmailForm() {
  const { colors, dark } = useTheme();
  const { serverAlerts } = useRuntime();
  const isConnected = useSelector(selectIsConnected);
  const { control, handleSubmit, setError, formState } = useForm(FORM_OPTIONS);
  const {
    field: { value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'email' });

  const submitForm = handleSubmit(({ email }) =>
    serverAlerts.saveEmail(email).catch(saveError => {
      const message = MESSAGES_BY_ERROR_CODE[getErrorCode(saveError)] ?? describeError(saveError);
      setError('email', { message });
    }),
  );

  const inputColors = {
    color: colors.onSurface,
    backgroundColor: colors.background,
    borderColor: error ? colors.error : colors.outline,
  };
  const hint = isConnected
    ? 'Optional. You get a link to confirm it first.'
    : 'Adding an address needs a connection.';
  return (
    <>
      <ThemedText variant="labelMedium">{LABEL}</ThemedText>
      <TextInput
        aria-label={LABEL}
        placeholder="name@example.com"
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={submitForm}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={[styles.input, inputColors]}
      />
      <Caption aria-live="polite" color={error ? 'error' : 'onSurfaceVariant'}>
        {error?.message ?? hint}
      </Caption>
      <ActionButton
        label="Send confirmation link"
        icon="email-fast-outline"
        tone="neutral"
        isBusy={formState.isSubmitting}
        disabled={!isConnected}
        onPress={submitForm}
      />
      <DiscardGuard hasDraft={value.trim() !== ''} />
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.button,
    fontFamily: FONT_FAMILY.medium,
    fontSize: 15,
  },
});
