# Build from the repository root: docker build --file server/Dockerfile --tag leeward-server .
FROM node:22-alpine
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
WORKDIR /app

COPY package.json package-lock.json ./
COPY domain/package.json domain/
COPY server/package.json server/
RUN npm ci --omit=dev --ignore-scripts --workspace server --workspace domain \
  && npm cache clean --force

COPY domain/src domain/src
COPY server/migrations server/migrations
COPY server/src server/src

USER node
EXPOSE 3000
HEALTHCHECK --start-period=30s CMD wget --quiet --spider "http://127.0.0.1:$PORT/health" || exit 1
CMD ["node", "server/src/index.js"]
