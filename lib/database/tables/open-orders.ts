import { sql } from 'drizzle-orm';

const TESTED_LINE_COUNT = 20;

const lineTests = Array.from(
  { length: TESTED_LINE_COUNT },
  (_, index) => `lines ->> '$[${index}].receivedQty' is not lines ->> '$[${index}].qty'`,
);

/**
 * The condition of the index `orders_open`: a superset of the drafts and the awaited orders. An
 * order stays accepted once it is received, so only its lines tell. An index cannot hold a
 * subquery, so this tests the first lines, and includes any order that has more.
 */
export const isPossiblyOpenOrder = sql.raw(
  `case when status = 'accepted' and "partyType" = 'supplier'
    then json_array_length(lines) > ${TESTED_LINE_COUNT} or ${lineTests.join(' or ')}
    else status in ('draft', 'sent') end`,
);
