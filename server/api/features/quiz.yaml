paths:
  /quiz/categories:
    get:
      operationId: listQuizCategories
      summary: Lists the categories that have questions, with the viewer's progress.
      responses:
        '200':
          description: Every category.
          content: { application/json: { schema: { $ref: '#/components/schemas/QuizProgressPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /quiz/categories/{category}/round:
    get:
      operationId: getQuizRound
      summary: Returns up to five questions, unanswered ones first, then unsolved ones.
      parameters:
        - { name: category, in: path, required: true, schema: { $ref: '#/components/schemas/QuizCategory' } }
      responses:
        '200':
          description: The questions.
          content: { application/json: { schema: { $ref: '#/components/schemas/QuizQuestionPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /quiz/answers:
    post:
      operationId: answerCategoryQuestion
      summary: Answers a question of a round. Only a correct first attempt gives XP.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/QuizAnswerInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/QuizResult' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /quiz/daily:
    get:
      operationId: getDailyQuestion
      summary: Returns today's question, and the result if the viewer has answered it.
      responses:
        '200':
          description: Today's question.
          content: { application/json: { schema: { $ref: '#/components/schemas/DailyQuestion' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /quiz/daily/answer:
    post:
      operationId: answerDailyQuestion
      summary: Answers today's question. A second answer on the same day gets 409.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/QuizAnswerInput' } } }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/QuizResult' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /leaderboards/{period}:
    get:
      operationId: getLeaderboard
      summary: Returns the twenty members with the most XP, and the viewer's own rank.
      parameters:
        - {
            name: period,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/LeaderboardPeriod' },
          }
      responses:
        '200':
          description: The leaderboard.
          content: { application/json: { schema: { $ref: '#/components/schemas/Leaderboard' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/quiz/questions:
    get:
      operationId: listStaffQuestions
      summary: Lists questions with their answers, newest first.
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of questions.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffQuestionPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/quiz/questions/{id}:
    put:
      operationId: saveQuestion
      summary: Creates or replaces a question. The console chooses the id of a new one.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/QuestionInput' } } }
      responses:
        '200':
          description: The question.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffQuestion' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/quiz/questions/{id}/delete:
    post:
      operationId: deleteQuestion
      summary: Deletes a question that is not today's. Members keep their XP.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StaffReason' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/quiz/schedule:
    get:
      operationId: listScheduledQuestions
      summary: Lists today and the next 29 days. A day without a question gets the least recently used one.
      responses:
        '200':
          description: The days.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScheduledDayPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /staff/quiz/schedule/{day}:
    put:
      operationId: scheduleQuestion
      summary: Sets the question of a day that nobody has answered yet, or clears it without questionId.
      parameters:
        - { name: day, in: path, required: true, schema: { type: string, format: date } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ScheduleInput' } } }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    QuizCategory: { type: string, enum: [basics, health, law, safety, terpenes, cannabinoids] }
    LeaderboardPeriod: { type: string, enum: [weekly, allTime] }
    QuizProgress:
      type: object
      required: [category, questionCount, solvedCount]
      properties:
        category: { $ref: '#/components/schemas/QuizCategory' }
        questionCount: { type: integer }
        solvedCount: { type: integer }
    QuizProgressPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/QuizProgress' } }
        nextCursor: { type: string, nullable: true }
    QuizQuestion:
      type: object
      required: [id, category, text, options, xp]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/QuizCategory' }
        text: { type: string }
        options: { type: array, items: { type: string } }
        xp: { type: integer, description: What a correct answer gives the viewer. }
    QuizQuestionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/QuizQuestion' } }
        nextCursor: { type: string, nullable: true }
    QuizAnswerInput:
      type: object
      additionalProperties: false
      required: [questionId, optionIndex]
      properties:
        questionId: { type: string, format: uuid }
        optionIndex: { type: integer, minimum: 0, maximum: 5 }
    QuizResult:
      type: object
      required: [optionIndex, correctIndex, correct, explanation, xp]
      properties:
        optionIndex: { type: integer }
        correctIndex: { type: integer }
        correct: { type: boolean }
        explanation: { type: string }
        xp: { type: integer, description: What this answer gave. }
        newLevel: { type: integer, description: Present if this answer raised the level. }
        article: { $ref: '#/components/schemas/ContentCard' }
    DailyQuestion:
      type: object
      required: [question]
      properties:
        question: { $ref: '#/components/schemas/QuizQuestion' }
        result: { $ref: '#/components/schemas/QuizResult' }
    LeaderboardEntry:
      type: object
      required: [rank, xp, user]
      properties:
        rank: { type: integer }
        xp: { type: integer }
        user: { $ref: '#/components/schemas/UserSummary' }
    Leaderboard:
      type: object
      required: [items, ownXp]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LeaderboardEntry' } }
        ownXp: { type: integer }
        ownRank: { type: integer, description: Absent for brands and staff. }
    StaffQuestion:
      type: object
      required: [id, category, text, options, correctIndex, explanation]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/QuizCategory' }
        text: { type: string }
        options: { type: array, items: { type: string } }
        correctIndex: { type: integer }
        explanation: { type: string }
        articleId: { type: string, format: uuid }
    StaffQuestionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffQuestion' } }
        nextCursor: { type: string, nullable: true }
    QuestionInput:
      type: object
      additionalProperties: false
      required: [category, text, options, correctIndex, explanation, reason]
      properties:
        category: { $ref: '#/components/schemas/QuizCategory' }
        text: { type: string, description: '1 to 300 characters.' }
        options:
          {
            type: array,
            minItems: 2,
            maxItems: 6,
            items: { type: string, description: '1 to 200 characters.' },
          }
        correctIndex: { type: integer, minimum: 0, maximum: 5 }
        explanation: { type: string, description: '1 to 1,000 characters.' }
        articleId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/AuditReason' }
    ScheduledDay:
      type: object
      required: [day]
      properties:
        day: { type: string, format: date }
        question: { $ref: '#/components/schemas/StaffQuestion' }
    ScheduledDayPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ScheduledDay' } }
        nextCursor: { type: string, nullable: true }
    ScheduleInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        questionId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/AuditReason' }
