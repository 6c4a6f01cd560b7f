import type { Step } from './step';

export const pageMonths: Step = (client) => {
  client.exec(`
    CREATE TABLE page_months (
      month text NOT NULL,
      species_id text NOT NULL,
      lines integer NOT NULL,
      PRIMARY KEY (month, species_id)
    );
  `);
};
