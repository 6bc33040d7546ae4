import { CODE_DIGITS } from '@insurance-claims/domain/account/session-rules';
import { useEffect, useRef } from 'react';
import { OtpInput } from 'react-native-otp-entry';
import { useTextStyle } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';

// The library drops a whole paste that holds a space or a full-width digit.
const digitsOf = (text) => text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_DIGITS);

export function CodeBoxes({ label, value, invalid, onChange, onSubmit }) {
	const { colours, scheme } = useTheme();
	const { fontSize, lineHeight } = useTextStyle('hero', 1.5);
	const boxes = useRef(null);
	useEffect(() => boxes.current.setValue(value), [value]);

	return (
		<OtpInput
			ref={boxes}
			numberOfDigits={CODE_DIGITS}
			focusColor={colours.link}
			hideStick
			textProps={{ allowFontScaling: false, 'aria-hidden': true }}
			textInputProps={{
				'aria-label': label,
				'aria-invalid': invalid,
				keyboardAppearance: scheme,
				maxLength: undefined,
				value,
				onChangeText: (text) => onChange(digitsOf(text)),
				onSubmitEditing: onSubmit,
			}}
			theme={{
				containerStyle: { gap: 6 },
				pinCodeTextStyle: { color: colours.foreground, fontSize, fontWeight: '600' },
				focusedPinCodeContainerStyle: { borderWidth: 2 },
				pinCodeContainerStyle: {
					flex: 1,
					height: lineHeight + 22,
					borderRadius: 10,
					backgroundColor: colours.card,
					borderColor: invalid ? colours.danger : colours.track,
				},
			}}
		/>
	);
}
