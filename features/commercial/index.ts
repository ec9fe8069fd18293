export { AttachmentSection } from './attachments/attachment-section';
export { AttachmentView } from './attachments/attachment-view';
export { formatMoney, useMoneyFormat } from './money';
export { PartyField } from './parties/party-field';
export { buildPartyFormat } from './parties/spreadsheet';
export { canCreateCommercial, canUseCommercial, canViewCommercial, listPartyTypes } from './rights';
