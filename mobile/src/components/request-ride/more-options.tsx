import type { RideDraft } from '../../hooks/rides/use-ride-draft';
import { Row } from '../shared/stack';
import { NoteChip } from './note-chip';
import { PassengerChip } from './passenger-chip';

interface MoreOptionsProps {
  draft: RideDraft;
  onChange: (changes: Partial<RideDraft>) => void;
}

/** The optional fields of a request, one chip each. */
export function MoreOptions({ draft, onChange }: MoreOptionsProps) {
  return (
    <Row gap="sm" wrap>
      <PassengerChip value={draft.passenger} onChange={(passenger) => onChange({ passenger })} />
      <NoteChip value={draft.note} onChange={(note) => onChange({ note })} />
    </Row>
  );
}
