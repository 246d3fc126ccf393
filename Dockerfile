# Builds the production server with the staff console. See docs/deployment.md.

FROM node:22-bookworm-slim AS console
WORKDIR /source
COPY package.json package-lock.json ./
COPY console/package.json console/
RUN npm ci --ignore-scripts --no-audit --no-fund
COPY tsconfig.json ./
COPY assets assets
COPY src src
COPY console console
RUN npm run build --workspace console

FROM golang:1.26.8-bookworm AS server
WORKDIR /source
COPY server/go.mod server/go.sum ./
RUN go mod download
COPY server .
RUN CGO_ENABLED=0 go build -tags nomsgpack -ldflags='-s -w' -o /output/sepal ./cmd/sepal && mkdir /output/media

# This base has CA certificates, /tmp and the user 65532, but no shell.
FROM gcr.io/distroless/base-nossl-debian12:nonroot
COPY --from=server /output/sepal /usr/local/bin/sepal
COPY --from=server --chown=65532:65532 /output/media /var/lib/sepal/media
COPY --from=console /source/console/dist /usr/local/share/sepal/console
ENV CONSOLE_DIRECTORY=/usr/local/share/sepal/console MEDIA_DIRECTORY=/var/lib/sepal/media
USER 65532:65532
EXPOSE 8080
ENTRYPOINT ["/usr/local/bin/sepal"]
CMD ["serve"]
