-- One row per imported feed. A row is never updated, so its id identifies its content, also
-- after the database is restored or recreated.
CREATE TABLE timetables (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  first_date date NOT NULL,
  last_date date NOT NULL CHECK (last_date >= first_date),
  content jsonb NOT NULL,
  imported_at timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE TABLE measurements (
  quantity text NOT NULL CHECK (quantity IN ('levelM', 'tempC')),
  measured_at timestamptz NOT NULL,
  value double precision NOT NULL,
  PRIMARY KEY (quantity, measured_at)
);
