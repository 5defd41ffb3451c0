import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { openSettings } from '../services/links';
import EmptyState from './EmptyState';

/** Shown when the user has refused a permission that the action needs. */
export default function PermissionPrompt({ icon = ShieldAlert, message, ...props }) {
    return (
        <EmptyState
            icon={icon}
            message={openSettings ? message : `${message} Allow it in your browser's site settings.`}
            action={openSettings && 'Open Settings'}
            onAction={openSettings}
            {...props}
        />
    );
}
