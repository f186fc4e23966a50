import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from './FormTextField';
import { IconButton } from './IconButton';

export function PasswordField<Values extends FieldValues, Output>(
    props: FormTextFieldProps<Values, Output>,
): ReactElement {
    const { t } = useTranslation();
    const [isVisible, setIsVisible] = useState(false);
    return (
        <FormTextField
            secureTextEntry={!isVisible}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="current-password"
            returnKeyType="go"
            trailing={
                <IconButton
                    icon={isVisible ? EyeOff : Eye}
                    color="muted"
                    iconSize={20}
                    accessibilityLabel={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
            {...props}
        />
    );
}
