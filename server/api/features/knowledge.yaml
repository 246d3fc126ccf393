paths:
  /knowledge/hub:
    get:
      operationId: getKnowledgeHub
      summary: Returns the featured and latest articles and the active safety alerts.
      responses:
        '200':
          description: The hub.
          content: { application/json: { schema: { $ref: '#/components/schemas/KnowledgeHub' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /knowledge/search:
    get:
      operationId: searchKnowledge
      summary: Returns the 30 best matches among articles, myth checks, videos, recipes, terpenes and cannabinoids.
      x-rate-limit: { count: 240, periodSeconds: 60 }
      parameters:
        - $ref: '#/components/parameters/Query'
      responses:
        '200':
          description: The matches, best first.
          content: { application/json: { schema: { $ref: '#/components/schemas/KnowledgeResultPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /articles:
    get:
      operationId: listArticles
      summary: Lists a section newest first, or the whole video series in order. Without a section, myth checks and videos are left out.
      parameters:
        - { name: section, in: query, schema: { $ref: '#/components/schemas/ArticleSection' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of articles.
          content: { application/json: { schema: { $ref: '#/components/schemas/ArticlePage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /articles/{id}:
    get:
      operationId: getArticle
      summary: Returns a published article, myth check or episode.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The article.
          content: { application/json: { schema: { $ref: '#/components/schemas/Article' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /recipes:
    get:
      operationId: listRecipes
      summary: Lists recipes, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of recipes.
          content: { application/json: { schema: { $ref: '#/components/schemas/RecipePage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /recipes/{id}:
    get:
      operationId: getRecipe
      summary: Returns a published recipe.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The recipe.
          content: { application/json: { schema: { $ref: '#/components/schemas/Recipe' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /terpenes:
    get:
      operationId: listTerpenes
      summary: Lists every terpene in the order of the aroma wheel.
      responses:
        '200':
          description: Every terpene.
          content: { application/json: { schema: { $ref: '#/components/schemas/TerpenePage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /cannabinoids:
    get:
      operationId: listCannabinoids
      summary: Lists every cannabinoid, oldest entry first.
      responses:
        '200':
          description: Every cannabinoid.
          content: { application/json: { schema: { $ref: '#/components/schemas/CannabinoidPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /bookmarks:
    get:
      operationId: listBookmarks
      summary: Lists the own bookmarks with their full content, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of bookmarks.
          content: { application/json: { schema: { $ref: '#/components/schemas/BookmarkPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /bookmarks/{kind}/{id}:
    put:
      operationId: addBookmark
      summary: Bookmarks an article or recipe. A repeat changes nothing.
      parameters:
        - { name: kind, in: path, required: true, schema: { $ref: '#/components/schemas/WorkKind' } }
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      operationId: removeBookmark
      summary: Removes a bookmark if there is one.
      parameters:
        - { name: kind, in: path, required: true, schema: { $ref: '#/components/schemas/WorkKind' } }
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Refusal' }

components:
  schemas:
    WorkKind: { type: string, enum: [article, recipe] }
    ArticleSection: { type: string, enum: [basics, health, law, safety, extracts, myth, video] }
    MythVerdict: { type: string, enum: [untrue, mostly_untrue, unsupported, partly_true, confirmed] }
    Citation:
      type: object
      additionalProperties: false
      required: [title, url]
      properties:
        title: { type: string }
        url: { type: string, description: 'An https address.' }
    MythCheck:
      type: object
      required: [claim, verdict, reason]
      properties:
        claim: { type: string }
        verdict: { $ref: '#/components/schemas/MythVerdict' }
        reason: { type: string }
    Episode:
      type: object
      required: [number, video]
      properties:
        number: { type: integer }
        video: { $ref: '#/components/schemas/Media' }
    ArticleSummary:
      type: object
      required:
        [id, title, summary, byline, status, bookmarked, publishedAt, updatedAt, section, readingMinutes]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        summary: { type: string }
        cover: { $ref: '#/components/schemas/Media' }
        byline:
          { type: string, description: 'The name to show: the author, "Sepal editors" or "A former member".' }
        author: { $ref: '#/components/schemas/UserSummary' }
        status: { $ref: '#/components/schemas/ContentStatus' }
        bookmarked: { type: boolean }
        publishedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        section: { $ref: '#/components/schemas/ArticleSection' }
        readingMinutes: { type: integer }
        myth: { $ref: '#/components/schemas/MythCheck' }
        episode: { $ref: '#/components/schemas/Episode' }
    Article:
      type: object
      required:
        [
          id,
          title,
          summary,
          byline,
          status,
          bookmarked,
          publishedAt,
          updatedAt,
          section,
          readingMinutes,
          body,
          sources,
        ]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        summary: { type: string }
        cover: { $ref: '#/components/schemas/Media' }
        byline:
          { type: string, description: 'The name to show: the author, "Sepal editors" or "A former member".' }
        author: { $ref: '#/components/schemas/UserSummary' }
        status: { $ref: '#/components/schemas/ContentStatus' }
        bookmarked: { type: boolean }
        publishedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        section: { $ref: '#/components/schemas/ArticleSection' }
        readingMinutes: { type: integer }
        myth: { $ref: '#/components/schemas/MythCheck' }
        episode: { $ref: '#/components/schemas/Episode' }
        body:
          { type: string, description: 'Markdown without HTML or images. For an episode, its transcript.' }
        sources: { type: array, items: { $ref: '#/components/schemas/Citation' } }
        nextEpisode: { $ref: '#/components/schemas/ArticleSummary' }
    ArticlePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ArticleSummary' } }
        nextCursor: { type: string, nullable: true }
    Ingredient:
      type: object
      additionalProperties: false
      required: [name, amount]
      properties:
        name: { type: string }
        amount: { type: string }
    RecipeStep:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: { type: string }
        timerSeconds: { type: integer, minimum: 1, maximum: 86400 }
    Recipe:
      type: object
      required:
        [
          id,
          title,
          summary,
          byline,
          status,
          bookmarked,
          publishedAt,
          updatedAt,
          totalMinutes,
          servings,
          ingredients,
          steps,
          body,
          sources,
        ]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        summary: { type: string }
        cover: { $ref: '#/components/schemas/Media' }
        byline:
          { type: string, description: 'The name to show: the author, "Sepal editors" or "A former member".' }
        author: { $ref: '#/components/schemas/UserSummary' }
        status: { $ref: '#/components/schemas/ContentStatus' }
        bookmarked: { type: boolean }
        publishedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        totalMinutes: { type: integer }
        servings: { type: integer }
        ingredients: { type: array, items: { $ref: '#/components/schemas/Ingredient' } }
        steps: { type: array, items: { $ref: '#/components/schemas/RecipeStep' } }
        body: { type: string, description: 'Notes in Markdown, possibly empty.' }
        sources: { type: array, items: { $ref: '#/components/schemas/Citation' } }
    RecipePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Recipe' } }
        nextCursor: { type: string, nullable: true }
    AromaSegment: { type: string, enum: [citrus, pine, herbal, earthy, spicy, floral] }
    ArticleLink:
      type: object
      required: [id, title]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
    Terpene:
      type: object
      required: [id, name, aromaSegment, aromas, alsoFoundIn, notes]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        aromaSegment: { $ref: '#/components/schemas/AromaSegment' }
        aromas: { type: array, items: { type: string } }
        alsoFoundIn: { type: array, items: { type: string } }
        notes: { type: string }
        picture: { $ref: '#/components/schemas/Media' }
        relatedArticle: { $ref: '#/components/schemas/ArticleLink' }
    TerpenePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Terpene' } }
        nextCursor: { type: string, nullable: true }
    CannabinoidConversion: { type: string, enum: [enzyme, heat, air, light] }
    Cannabinoid:
      type: object
      description: 'A root has neither parentId nor conversion.'
      required: [id, name, fullName, intoxicating, notes]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        fullName: { type: string }
        parentId: { type: string, format: uuid }
        conversion: { $ref: '#/components/schemas/CannabinoidConversion' }
        intoxicating: { type: boolean }
        notes: { type: string }
        relatedArticle: { $ref: '#/components/schemas/ArticleLink' }
    CannabinoidPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Cannabinoid' } }
        nextCursor: { type: string, nullable: true }
    SafetyAlert:
      type: object
      required: [id, title, body, region, source, publishedAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        body: { type: string, description: 'Plain text.' }
        region: { type: string }
        source: { $ref: '#/components/schemas/Citation' }
        publishedAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    KnowledgeHub:
      type: object
      required: [featured, latest, alerts]
      properties:
        featured: { type: array, items: { $ref: '#/components/schemas/ArticleSummary' } }
        latest: { type: array, items: { $ref: '#/components/schemas/ArticleSummary' } }
        alerts: { type: array, items: { $ref: '#/components/schemas/SafetyAlert' } }
    Bookmark:
      type: object
      description: 'It holds the article (without nextEpisode) or the recipe that kind and id name.'
      required: [kind, id, createdAt]
      properties:
        kind: { $ref: '#/components/schemas/WorkKind' }
        id: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        article: { $ref: '#/components/schemas/Article' }
        recipe: { $ref: '#/components/schemas/Recipe' }
    BookmarkPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Bookmark' } }
        nextCursor: { type: string, nullable: true }
    KnowledgeKind: { type: string, enum: [article, myth, video, recipe, terpene, cannabinoid] }
    SnippetSegment:
      type: object
      required: [text, highlighted]
      properties:
        text: { type: string, description: 'Plain text.' }
        highlighted: { type: boolean }
    KnowledgeResult:
      type: object
      required: [kind, id, title, snippet]
      properties:
        kind: { $ref: '#/components/schemas/KnowledgeKind' }
        id: { type: string, format: uuid }
        title: { type: string }
        snippet: { type: array, items: { $ref: '#/components/schemas/SnippetSegment' } }
        section: { $ref: '#/components/schemas/ArticleSection' }
        imageUrl: { type: string }
    KnowledgeResultPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/KnowledgeResult' } }
        nextCursor: { type: string, nullable: true }
