export EXPO_OFFLINE := 1
export EXPO_NO_TELEMETRY := 1
MAKEFLAGS += --no-print-directory

SEED ?= 1
PORT ?= 8470
INSTALLED := node_modules/.installed
COMMAND := dist/field-guide.js
WEB_APP := dist/web/sw.js

# Gives FORCE when anything under the folders is newer than the file. Make cannot list the routes
# as prerequisites, because their names hold brackets.
stale = $(if $(shell [ -e $(1) ] && find $(2) -newer $(1) | head -n 1),FORCE)

.PHONY: help run demo dev build test check-lint check-types check-unit check-screens \
	check-phones check-browser check-install bench screenshots fixtures browser \
	bundles FORCE

help:
	@echo 'make run            the server and web app, on your own data'
	@echo 'make demo           the same with the starter guide and a made-up class'
	@echo 'make dev            the server and Expo, reloading on change'
	@echo 'make test           every check'
	@echo 'make check-install  install the package from a tarball and from git, and run it'
	@echo 'make bench          time it beside its peers (SEED=1, PARTS="search map")'
	@echo "make screenshots    renew the README's pictures"
	@echo "make fixtures       store this release's formats, for later releases' tests"

$(INSTALLED): package-lock.json
	@echo '==> Installing packages (SQLite may take two minutes to compile)'
	npm ci
	@touch $@

$(COMMAND): $(INSTALLED) scripts/build-server.mjs $(call stale,$(COMMAND),backend/src core/src)
	@echo '==> Building the server'
	node scripts/build-server.mjs

WEB_SOURCES := core/src $(addprefix mobile/,app src assets public) \
	$(filter-out %.tsbuildinfo,$(wildcard mobile/*.*))
$(WEB_APP): $(INSTALLED) scripts/build-web.mjs $(call stale,$(WEB_APP),$(WEB_SOURCES))
	@echo '==> Building the web app'
	node scripts/build-web.mjs

build: $(COMMAND) $(WEB_APP)

run: build
	@node $(COMMAND) serve

demo: build
	@node $(COMMAND) demo

dev: $(INSTALLED)
	npx concurrently --kill-others --names server,app \
		'DEV_ORIGIN=http://localhost:8081 npx tsx watch backend/src/cli/main.ts serve' \
		'cd mobile && EXPO_PUBLIC_SERVER_URL=http://127.0.0.1:$(PORT) npx expo start --port 8081'

# Two at a time, as each keeps about one core busy, and the longest first, so that both cores end
# together. The browser tests get the machine to themselves.
test: $(COMMAND)
	@$(MAKE) -j2 check-unit bundles check-screens browser check-lint check-types
	@$(MAKE) check-browser

# One job, or make would put off the phones until it had started all the rest.
bundles:
	@$(MAKE) -j1 build check-phones

check-lint: $(INSTALLED)
	npx prettier --check --log-level warn .
	npx eslint --max-warnings 0 .

check-types: $(INSTALLED)
	npx tsc -p core
	npx tsc -p backend
	npx tsc -p mobile

check-unit: $(COMMAND)
	npx vitest run

check-screens: $(INSTALLED)
	cd mobile && npx jest

# After the web build, since both write NativeWind's cache. Hermes' compiler is not made for Arm Linux.
check-phones: $(WEB_APP)
	cd mobile && npx expo export --platform ios --platform android --output-dir dist \
		$(if $(filter aarch64,$(shell uname -m)),--no-bytecode)
	node scripts/check-phone-builds.mjs

check-browser: build browser
	npx playwright test

check-install: $(INSTALLED)
	node scripts/check-install.mjs

browser: $(INSTALLED)
	@npx tsx scripts/install-browser.ts

bench/node_modules/.installed: bench/package-lock.json
	npm --prefix bench ci
	@touch $@

bench: build browser bench/node_modules/.installed
	@npm --prefix bench --silent start -- --seed $(SEED) $(PARTS)

screenshots: build browser
	npx tsx scripts/screenshots.ts

fixtures: build browser
	npx tsx scripts/fixtures/main.ts $(if $(REPLACE),--replace)
