-- A frozen dump of database version 1. Never edit it: phones hold this format.
CREATE TABLE content_version (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  version INTEGER NOT NULL,
  fetched_at TEXT NOT NULL,
  item_count INTEGER NOT NULL,
  bundle_hash TEXT
);
INSERT INTO content_version VALUES (1, 2, '2027-01-05T08:00:00.000Z', 2, NULL);

CREATE TABLE events (id TEXT PRIMARY KEY, position INTEGER NOT NULL, record TEXT NOT NULL);
INSERT INTO events VALUES ('hira', 0, '{"lat":21.4576,"lng":39.8592,"id":"hira","title_ar":"بدء الوحي","title_en":"The first revelation","category":"revelation","era":"early_call","hijri_text":"13 BH","greg_text":"610 CE","place_name":"Cave of Hira","sort_order":10,"updated_at":"2027-01-01T00:00:00.000Z","site_id":"hira"}');

CREATE TABLE event_details (id TEXT PRIMARY KEY, position INTEGER NOT NULL, record TEXT NOT NULL);
INSERT INTO event_details VALUES ('hira', 0, '{"id":"hira","body_ar":"نص الحدث.","body_en":"The body."}');

CREATE TABLE mosques (id TEXT PRIMARY KEY, position INTEGER NOT NULL, record TEXT NOT NULL);
INSERT INTO mosques VALUES ('jinn', 0, '{"lat":21.4335,"lng":39.8289,"id":"jinn","name_ar":"مسجد الجن","name_en":"Mosque of the Jinn","district":"Al-Hajun","description":"","updated_at":"2027-01-01T00:00:00.000Z"}');

CREATE TABLE sites (id TEXT PRIMARY KEY, position INTEGER NOT NULL, record TEXT NOT NULL);
INSERT INTO sites VALUES ('hira', 0, '{"lat":21.4576,"lng":39.8592,"id":"hira","name_en":"Cave of Hira","name_ar":"غار حراء","illustration":"mountain"}');

CREATE TABLE journeys (id TEXT PRIMARY KEY, position INTEGER NOT NULL, record TEXT NOT NULL);
INSERT INTO journeys VALUES ('call', 0, '{"id":"call","title_en":"The call","title_ar":"الدعوة","summary_en":"A summary.","summary_ar":"ملخص.","event_ids":["hira"]}');

CREATE TABLE favourites (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  target_type TEXT NOT NULL,
  target_id TEXT NOT NULL,
  created_at TEXT NOT NULL,
  UNIQUE (target_type, target_id)
);
INSERT INTO favourites VALUES (1, 'event', 'hira', '2027-01-06T08:00:00.000Z');
INSERT INTO favourites VALUES (3, 'mosque', 'jinn', '2027-01-06T09:00:00.000Z');

CREATE TABLE notes (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  event_id TEXT NOT NULL UNIQUE,
  event_title_en TEXT NOT NULL,
  event_title_ar TEXT NOT NULL,
  text TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
);
INSERT INTO notes VALUES (1, 'removed', 'A removed event', 'حدث محذوف', 'An orphan''s text', '2027-01-04T08:00:00.000Z', '2027-01-04T08:00:00.000Z');
INSERT INTO notes VALUES (2, 'hira', 'The first revelation', 'بدء الوحي', 'زيارة عند الفجر 🕋', '2027-01-06T08:00:00.000Z', '2027-01-07T08:00:00.000Z');

CREATE TABLE feedback_drafts (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  client_id TEXT NOT NULL DEFAULT (lower(hex(randomblob(16)))),
  category TEXT NOT NULL,
  target_type TEXT,
  target_id TEXT,
  text TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'queued',
  attempts INTEGER NOT NULL DEFAULT 0,
  next_attempt_at TEXT,
  created_at TEXT NOT NULL
);
INSERT INTO feedback_drafts VALUES (1, '5f0c2a9e7b314d68a1c4e09b7d2f6a13', 'suggestion', NULL, NULL, 'Please add Urdu.', 'sent', 1, NULL, '2027-01-07T08:00:00.000Z');
INSERT INTO feedback_drafts VALUES (2, 'c81d4e2a90b7463f8e5a1d07b3c9f264', 'correction', 'mosque', 'jinn', 'The pin is too far north.', 'queued', 2, '2027-01-08T08:03:00.000Z', '2027-01-08T08:00:00.000Z');

PRAGMA user_version = 1;
