import { formatDay } from '../../utils/time';
import PersonRow from './PersonRow';

export default function GoerRow({ person }) {
    return <PersonRow person={person} subtitle={formatDay(person.date)} />;
}
