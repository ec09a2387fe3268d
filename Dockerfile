# Untried: it has not been built or run. Its steps are those of the packaging tests.
FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp \
  && npm install --prefix /opt/pharmacy-club /tmp/pharmacy-club-*.tgz

FROM node:20-bookworm-slim
COPY --from=build /opt/pharmacy-club /opt/pharmacy-club
RUN install -d -o node -g node /data
ENV PATH=/opt/pharmacy-club/node_modules/.bin:$PATH HOST=0.0.0.0 DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4000/health').then((r) => process.exit(r.ok ? 0 : 1))"]
CMD ["pharmacy-club", "serve"]
