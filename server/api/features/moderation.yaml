paths:
  /staff/overview:
    get:
      operationId: getStaffOverview
      summary: Counts what waits for the caller in each queue.
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffOverview' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/cases:
    get:
      operationId: listCases
      summary: Lists open cases (the default) by urgency, then oldest first, or closed cases, last closed first. The query matches the copied text or the author's handle. Cases about the caller are left out.
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/CaseStatus' } }
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/ReportTargetKind' } }
        - { name: reason, in: query, schema: { $ref: '#/components/schemas/ReportReason' } }
        - { name: authorId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of cases.
          content: { application/json: { schema: { $ref: '#/components/schemas/ModerationCasePage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/cases/{id}:
    get:
      operationId: getCase
      summary: Returns a case. One about the caller gets 403 own_case.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The case.
          content: { application/json: { schema: { $ref: '#/components/schemas/CaseDetail' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/cases/{id}/actions:
    post:
      operationId: decideCase
      summary: Applies one of the case's availableActions. Any other, such as a second decision, gets 409 case_changed.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CaseActionInput' } } }
      responses:
        '200':
          description: The case after the action.
          content: { application/json: { schema: { $ref: '#/components/schemas/CaseDetail' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/appeals:
    get:
      operationId: listAppeals
      summary: Lists open (the default) or closed appeals, newest first, without the caller's own. The query matches the appeal or the member's handle.
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/CaseStatus' } }
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of appeals.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffAppealPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/appeals/{id}/decision:
    post:
      operationId: decideAppeal
      summary: Closes an appeal. Overturning restores the content, withdraws the warning or lifts the suspension. A second decision gets 409 appeal_closed.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AppealDecisionInput' } } }
      responses:
        '200':
          description: The closed appeal.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffAppeal' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/terms:
    get:
      operationId: listTerms
      summary: Lists the terms that send a post or comment to the queue, newest first.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of terms.
          content: { application/json: { schema: { $ref: '#/components/schemas/ModerationTermPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      operationId: createTerm
      summary: Adds a word or phrase. It matches whole words, whatever their case and accents. One that is listed gets 409 term_exists.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ModerationTermInput' } } }
      responses:
        '200':
          description: The term.
          content: { application/json: { schema: { $ref: '#/components/schemas/ModerationTerm' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/terms/{id}/delete:
    post:
      operationId: deleteTerm
      summary: Deletes a term. Its cases stay.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StaffReason' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    StaffOverview:
      type: object
      required:
        [
          openCaseCount,
          urgentCaseCount,
          openAppealCount,
          reviewCount,
          activeAlertCount,
          memberCount,
          suspendedMemberCount,
        ]
      properties:
        openCaseCount: { type: integer }
        urgentCaseCount: { type: integer, description: 'The open cases that are urgent.' }
        openAppealCount: { type: integer }
        reviewCount: { type: integer, description: 'Works that wait for editorial review.' }
        activeAlertCount: { type: integer }
        memberCount: { type: integer }
        suspendedMemberCount: { type: integer }
        oldestOpenCaseAt: { type: string, format: date-time }
    CaseStatus: { type: string, enum: [open, closed] }
    CaseAction:
      type: string
      description: |
        - `dismiss`: no rule was broken. Hidden content returns for everyone but its reporters.
        - `warn`: like dismiss, and the author gets a warning.
        - `remove`: nobody sees the content any more. Not for a user.
        - `suspend`: removes the content and suspends its author.
        - `restore`: takes back the removal of a closed case. It lifts no suspension.
      enum: [dismiss, warn, remove, suspend, restore]
    CaseActionInput:
      type: object
      description: 'The author reads the reason of every action but dismiss.'
      additionalProperties: false
      required: [action, reason]
      properties:
        action: { $ref: '#/components/schemas/CaseAction' }
        reason: { $ref: '#/components/schemas/AuditReason' }
    ModerationCase:
      type: object
      description: 'The reports and term matches of one target. The author is absent for staff content and deleted accounts.'
      required:
        [id, target, status, excerpt, reasons, matchedTerms, reportCount, urgent, autoHidden, createdAt]
      properties:
        id: { type: string, format: uuid }
        target: { $ref: '#/components/schemas/ReportTarget' }
        author: { $ref: '#/components/schemas/UserSummary' }
        status: { $ref: '#/components/schemas/CaseStatus' }
        excerpt: { type: string }
        thumbnailUrl: { type: string }
        reasons: { type: array, items: { $ref: '#/components/schemas/ReportReason' } }
        matchedTerms: { type: array, items: { type: string } }
        reportCount: { type: integer }
        urgent:
          { type: boolean, description: 'Reported as minor or illegal_sale, or a user with three reporters.' }
        autoHidden: { type: boolean, description: 'Whether three reporters hid the content pending review.' }
        outcome: { $ref: '#/components/schemas/CaseAction' }
        createdAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time }
    ModerationCasePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ModerationCase' } }
        nextCursor: { type: string, nullable: true }
    CaseCopy:
      type: object
      description: 'The target as it was when reported. Its media URLs work although members get 404.'
      required: [id, text, media, createdAt]
      properties:
        id: { type: string, format: uuid }
        text: { type: string }
        media: { type: array, items: { $ref: '#/components/schemas/Media' } }
        createdAt: { type: string, format: date-time }
    CaseReport:
      type: object
      required: [id, reporter, reason, note, createdAt]
      properties:
        id: { type: string, format: uuid }
        reporter: { $ref: '#/components/schemas/UserSummary' }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: string }
        createdAt: { type: string, format: date-time }
    CaseDetail:
      type: object
      description: 'Each list holds its newest 100 entries, newest first. contentStatus is absent for a user, and once the author has deleted the content. copies is empty once they are erased.'
      required: [case, copies, reports, availableActions, decisionReason]
      properties:
        case: { $ref: '#/components/schemas/ModerationCase' }
        contentStatus: { $ref: '#/components/schemas/ContentStatus' }
        copies: { type: array, items: { $ref: '#/components/schemas/CaseCopy' } }
        reports: { type: array, items: { $ref: '#/components/schemas/CaseReport' } }
        authorHistory: { $ref: '#/components/schemas/StaffMemberDetail' }
        availableActions: { type: array, items: { $ref: '#/components/schemas/CaseAction' } }
        decidedBy: { $ref: '#/components/schemas/UserSummary' }
        decisionReason: { type: string, description: 'Empty while the case is open.' }
    StaffAppeal:
      type: object
      description: 'An appeal has the id of its notice.'
      required: [id, member, appeal, notice]
      properties:
        id: { type: string, format: uuid }
        member: { $ref: '#/components/schemas/UserSummary' }
        appeal: { $ref: '#/components/schemas/Appeal' }
        notice: { $ref: '#/components/schemas/ModerationNotice' }
        caseId: { type: string, format: uuid }
    StaffAppealPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffAppeal' } }
        nextCursor: { type: string, nullable: true }
    AppealAction: { type: string, enum: [uphold, overturn] }
    AppealDecisionInput:
      type: object
      description: 'The member reads the reason.'
      additionalProperties: false
      required: [action, reason]
      properties:
        action: { $ref: '#/components/schemas/AppealAction' }
        reason: { $ref: '#/components/schemas/AuditReason' }
    ModerationTerm:
      type: object
      required: [id, term, createdAt]
      properties:
        id: { type: string, format: uuid }
        term: { type: string }
        createdAt: { type: string, format: date-time }
    ModerationTermPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ModerationTerm' } }
        nextCursor: { type: string, nullable: true }
    ModerationTermInput:
      type: object
      additionalProperties: false
      required: [term, reason]
      properties:
        term: { type: string, description: '1 to 60 characters.' }
        reason: { $ref: '#/components/schemas/AuditReason' }
