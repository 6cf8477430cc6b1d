/** The parts of Firestore's wire format, `google.firestore.v1.StructuredQuery`, that pick an index. */
export interface StructuredQuery {
  from: { collectionId: string; allDescendants?: boolean }[];
  where?: Filter;
  orderBy?: { field: FieldReference; direction?: string }[];
}

interface FieldReference {
  fieldPath: string;
}

interface Condition {
  field: FieldReference;
  op: string;
}

interface Filter {
  fieldFilter?: Condition;
  unaryFilter?: Condition;
  compositeFilter?: { op: string; filters: Filter[] };
}

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

const DOCUMENT_ID_FIELD = '__name__';
const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', 'IS_NAN'];
const ARRAY_OPERATORS = ['ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];

/** Expands a filter to disjunctive normal form. Firestore needs an index for each conjunction. */
function listConjunctions(filter: Filter | undefined): Condition[][] {
  const condition = filter?.fieldFilter ?? filter?.unaryFilter;
  if (condition) return [[condition]];
  if (!filter?.compositeFilter) return [[]];
  const operands = filter.compositeFilter.filters.map(listConjunctions);
  if (filter.compositeFilter.op === 'OR') return operands.flat();
  return operands.reduce((left, right) => left.flatMap((a) => right.map((b) => [...a, ...b])));
}

function listFieldPaths(conditions: Condition[], isMatch: (operator: string) => boolean) {
  const fieldPaths = conditions.filter(({ op }) => isMatch(op)).map(({ field }) => field.fieldPath);
  return [...new Set(fieldPaths)].filter((fieldPath) => fieldPath !== DOCUMENT_ID_FIELD).sort();
}

function listPrefixFields(conditions: Condition[]): IndexField[] {
  const arrayPaths = listFieldPaths(conditions, (op) => ARRAY_OPERATORS.includes(op));
  const equalityPaths = listFieldPaths(conditions, (op) => EQUALITY_OPERATORS.includes(op));
  return [
    ...arrayPaths.map((fieldPath) => ({ fieldPath, arrayConfig: 'CONTAINS' })),
    ...equalityPaths.map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
  ];
}

/** The explicit ordering, then the range fields that Firestore orders by implicitly. */
function listSortFields(query: StructuredQuery, conditions: Condition[]): IndexField[] {
  const explicitFields = (query.orderBy ?? [])
    .map(({ field, direction }) => ({
      fieldPath: field.fieldPath,
      order: direction ?? 'ASCENDING',
    }))
    .filter(({ fieldPath }) => fieldPath !== DOCUMENT_ID_FIELD);
  const order = explicitFields.at(-1)?.order ?? 'ASCENDING';
  const implicitFields = listFieldPaths(
    conditions,
    (op) => ![...EQUALITY_OPERATORS, ...ARRAY_OPERATORS].includes(op),
  )
    .filter((fieldPath) => !explicitFields.some((field) => field.fieldPath === fieldPath))
    .map((fieldPath) => ({ fieldPath, order }));
  return [...explicitFields, ...implicitFields];
}

function isSamePrefixField(a: IndexField, b: IndexField): boolean {
  return a.fieldPath === b.fieldPath && a.arrayConfig === b.arrayConfig;
}

/** Firestore merges indexes that end in the query's ordering and share out its equality fields. */
function isServed(prefixFields: IndexField[], sortFields: IndexField[], indexes: Index[]): boolean {
  const usablePrefixes = indexes
    .filter(({ fields }) =>
      sortFields.every(({ fieldPath, order }, position) => {
        const field = fields.at(position - sortFields.length);
        return field?.fieldPath === fieldPath && field.order === order;
      }),
    )
    .map(({ fields }) => fields.slice(0, -sortFields.length))
    .filter((prefix) => prefix.every((a) => prefixFields.some((b) => isSamePrefixField(a, b))));
  const coveredFields = usablePrefixes.flat();
  return (
    usablePrefixes.length > 0 &&
    prefixFields.every((a) => coveredFields.some((b) => isSamePrefixField(a, b)))
  );
}

/** Returns the composite index that hosted Firestore would require, or null if none is missing. */
export function findMissingIndex(query: StructuredQuery, indexes: Index[]): Index | null {
  const [{ collectionId, allDescendants }] = query.from;
  const queryScope = allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION';
  const candidates = indexes.filter(
    (index) => index.collectionGroup === collectionId && index.queryScope === queryScope,
  );
  for (const conditions of listConjunctions(query.where)) {
    const prefixFields = listPrefixFields(conditions);
    const sortFields = listSortFields(query, conditions);
    const fields = [...prefixFields, ...sortFields];
    const needsCompositeIndex = sortFields.length > 0 && fields.length > 1;
    if (needsCompositeIndex && !isServed(prefixFields, sortFields, candidates)) {
      return { collectionGroup: collectionId, queryScope, fields };
    }
  }
  return null;
}
