import { Readable } from 'node:stream';

import type { ExportRequest } from '@field-guide/core/schemas/exports';
import { ZipFile } from 'yazl';

import type { Context } from '../../context';
import { csvRows } from './csv';
import { emlOf } from './eml';
import { TERMS, type Occurrence } from './occurrences';
import { batches } from './sightings';

const TABLE = 'occurrence.csv';
const DARWIN_CORE = 'http://rs.tdwg.org/dwc/terms/';

const FIELDS = TERMS.map((term, index) => `<field index="${index}" term="${DARWIN_CORE}${term}"/>`);

const META = `<?xml version="1.0" encoding="UTF-8"?>
<archive xmlns="http://rs.tdwg.org/dwc/text/" metadata="eml.xml">
  <core rowType="${DARWIN_CORE}Occurrence" encoding="UTF-8" ignoreHeaderLines="1"
    fieldsTerminatedBy="," linesTerminatedBy="\\r\\n" fieldsEnclosedBy="&quot;">
    <files><location>${TABLE}</location></files>
    <id index="${TERMS.indexOf('occurrenceID')}"/>
    ${FIELDS.join('\n    ')}
  </core>
</archive>
`;

/** Many readers of archives take each line for a record, even inside quotation marks. */
const onOneLine = (cell: Occurrence[keyof Occurrence]) =>
  typeof cell === 'string' ? cell.replace(/[\r\n]+/g, ' ') : cell;

async function* table(context: Context, request: ExportRequest): AsyncGenerator<string> {
  yield csvRows([[...TERMS]]);
  for await (const batch of batches(context, request)) {
    yield csvRows(batch.map((occurrence) => TERMS.map((term) => onOneLine(occurrence[term]))));
  }
}

/** A Darwin Core Archive, zipped as it is read. */
export function zipSightings(context: Context, request: ExportRequest): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const rows = Readable.from(table(context, request), { objectMode: false });
  // The library passes on neither a failed read nor a download that was given up.
  rows.on('error', (error) => output.destroy(error));
  zip.on('error', (error) => output.destroy(error));
  output.on('close', () => rows.destroy());

  zip.addBuffer(Buffer.from(META), 'meta.xml');
  zip.addBuffer(Buffer.from(emlOf(context, request)), 'eml.xml');
  zip.addReadStream(rows, TABLE);
  zip.end();
  return output;
}
