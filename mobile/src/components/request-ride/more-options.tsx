import type { RideDraft } from '../../hooks/rides/use-ride-draft';
import { Row } from '../shared/stack';
import { NoteChip } from './note-chip';

interface MoreOptionsProps {
  draft: RideDraft;
  onChange: (changes: Partial<RideDraft>) => void;
}

/** The choices that most requests leave alone, one chip each. */
export function MoreOptions({ draft, onChange }: MoreOptionsProps) {
  return (
    <Row gap="sm" wrap>
      <NoteChip value={draft.note} onChange={(note) => onChange({ note })} />
    </Row>
  );
}
