import initSqlJs from 'sql.js';

// sql.js takes its TextDecoder as it starts.
void initSqlJs();

// The phone's engine lacks these, and Node would hide their use.
delete Array.prototype.toSorted;
delete Object.groupBy;
delete globalThis.structuredClone;
delete globalThis.TextDecoder;
delete globalThis.crypto;
