FROM node:22-slim AS build
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
RUN npm ci
COPY tsconfig.json tsconfig.build.json ./
COPY src ./src
RUN npm run build && npm prune --omit=dev

FROM node:22-slim
ENV NODE_ENV=production \
    MEDIA_DIRECTORY=/var/lib/dayleaf/media
WORKDIR /app
COPY package.json ./
COPY --from=build /app/node_modules ./node_modules
COPY --from=build /app/dist ./dist
COPY drizzle ./drizzle
COPY public ./public
RUN mkdir -p "$MEDIA_DIRECTORY" && chown node:node "$MEDIA_DIRECTORY"
USER node
VOLUME /var/lib/dayleaf/media
EXPOSE 4000
# Node runs without npm, so that it receives SIGTERM and shuts down gracefully.
CMD ["node", "--enable-source-maps", "dist/main.js"]
