import ExceptionList from '../components/hours/ExceptionList';
import UsualHoursForm from '../components/hours/UsualHoursForm';
import OwnedVenue from '../components/business/OwnedVenue';

export default function EditHoursScreen({ route }) {
    return (
        <OwnedVenue venueId={route.params.venueId} title="Opening hours">
            {(venue) => (
                <UsualHoursForm venue={venue}>
                    <ExceptionList venue={venue} />
                </UsualHoursForm>
            )}
        </OwnedVenue>
    );
}
