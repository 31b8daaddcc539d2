# Build from the repository root: docker build --file server/Dockerfile .
FROM node:24-slim AS build
WORKDIR /app
COPY package.json package-lock.json tsconfig.base.json ./
COPY domain/package.json domain/
COPY server/package.json server/
RUN npm ci --workspace domain --workspace server
COPY domain domain
COPY server server
RUN npm run build --workspace server

FROM node:24-slim
ENV NODE_ENV=production
WORKDIR /app
COPY package.json package-lock.json ./
COPY domain/package.json domain/
COPY server/package.json server/
RUN npm ci --workspace server --omit dev && npm cache clean --force
WORKDIR /app/server
COPY server/migrations migrations
COPY --from=build /app/server/dist dist
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "--eval", "fetch('http://127.0.0.1:3000/readyz').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "dist/main.js"]
