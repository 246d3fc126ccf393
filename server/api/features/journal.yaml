paths:
  /journal/entries:
    get:
      operationId: listJournalEntries
      summary: Lists the own entries, last created first. Every journal operation answers 403 consent_required without the journal consent.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of entries.
          content: { application/json: { schema: { $ref: '#/components/schemas/JournalEntryPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /journal/entries/{id}:
    put:
      operationId: saveJournalEntry
      summary: Creates or replaces an entry. A repeated write returns the stored entry, or 404 if it has since been deleted.
      description: Answers 409 with entry_changed, entry_deleted or journal_erased when the write is based on an outdated state.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/JournalEntryInput' } } }
      responses:
        '200':
          description: The stored entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/JournalEntry' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: deleteJournalEntry
      summary: Erases an entry's content and retires its id, also if the entry has not arrived yet.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: The entry is deleted. }
        default: { $ref: '#/components/responses/Refusal' }
  /journal/changes:
    get:
      operationId: listJournalChanges
      summary: Lists what changed after a cursor, oldest first. The cursor of an erased journal counts as absent.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A batch of changes.
          content: { application/json: { schema: { $ref: '#/components/schemas/JournalChanges' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/statistics/moods:
    get:
      operationId: listMoodWeeks
      summary: Lists the anonymous mood totals of the last twelve finished weeks, oldest first.
      responses:
        '200':
          description: Every counted week.
          content: { application/json: { schema: { $ref: '#/components/schemas/MoodWeekPage' } } }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    JournalMethod: { type: string, enum: [vaporised, smoked, edible, oil, topical, other] }
    JournalUnit: { type: string, enum: [g, mg, ml, drops, puffs] }
    JournalAmount:
      type: object
      additionalProperties: false
      required: [value, unit]
      properties:
        value: { type: number, minimum: 0.001, maximum: 9999 }
        unit: { $ref: '#/components/schemas/JournalUnit' }
    JournalEntryInput:
      type: object
      additionalProperties: false
      required: [date, mood]
      properties:
        date: { type: string, format: date, description: "The phone's calendar date; never converted." }
        mood: { type: integer, minimum: 1, maximum: 5 }
        note: { type: string, description: 'At most 5,000 characters.' }
        tags: { type: array, maxItems: 10, items: { type: string, description: At most 30 characters. } }
        product: { type: string, description: At most 80 characters. }
        method: { $ref: '#/components/schemas/JournalMethod' }
        amount: { $ref: '#/components/schemas/JournalAmount' }
        aromas:
          {
            type: array,
            maxItems: 6,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/AromaSegment' },
          }
        conflictOf:
          { type: string, format: uuid, description: The entry of which this one is a conflicting edit. }
        createdAt:
          {
            type: string,
            format: date-time,
            description: Orders the entries of one day. An edit cannot change it.,
          }
        baseVersion:
          {
            type: integer,
            minimum: 0,
            description: The version that was edited; absent or 0 for a new entry.,
          }
        saveIds:
          type: array
          description: One random id for each save on the phone since baseVersion, oldest first. They tell a lost response from a conflict.
          maxItems: 100
          items: { type: string, format: uuid }
        journalId: { type: string, format: uuid, description: The journal that the phone holds a copy of. }
    JournalEntry:
      type: object
      required: [id, version, date, mood, note, tags, product, aromas, createdAt]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        date: { type: string, format: date }
        mood: { type: integer }
        note: { type: string }
        tags: { type: array, items: { type: string } }
        product: { type: string }
        method: { $ref: '#/components/schemas/JournalMethod' }
        amount: { $ref: '#/components/schemas/JournalAmount' }
        aromas: { type: array, items: { $ref: '#/components/schemas/AromaSegment' } }
        conflictOf: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
    JournalEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/JournalEntry' } }
        nextCursor: { type: string, nullable: true }
    JournalChanges:
      type: object
      required: [journalId, entries, deletedIds, cursor, hasMore]
      properties:
        journalId:
          { type: string, format: uuid, description: Changes when the consent is withdrawn and given again. }
        entries: { type: array, items: { $ref: '#/components/schemas/JournalEntry' } }
        deletedIds: { type: array, items: { type: string, format: uuid } }
        cursor: { type: string }
        hasMore: { type: boolean }
    MoodTotal:
      type: object
      required: [mood]
      properties:
        mood: { type: integer }
        entryCount: { type: integer, description: Absent when fewer than five members contributed. }
    MoodWeek:
      type: object
      required: [weekStart, totals]
      properties:
        weekStart: { type: string, format: date, description: A Monday. }
        totals: { type: array, description: Moods 1 to 5., items: { $ref: '#/components/schemas/MoodTotal' } }
    MoodWeekPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MoodWeek' } }
        nextCursor: { type: string, nullable: true }
