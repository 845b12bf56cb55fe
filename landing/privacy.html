<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Privacy policy · Bingkai</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        --background: #f5f5f3;
        --surface: #ffffff;
        --raised: #eaeae7;
        --text: #171717;
        --muted: #57574f;
        --primary: #066a48;
        --primary-container: #ddf3e8;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0a0a0a;
          --surface: #171717;
          --raised: #262626;
          --text: #fafafa;
          --muted: #a8a8a8;
          --primary: #3ddc97;
          --primary-container: #0f2e22;
        }
      }
      body {
        max-width: 42rem;
        margin: 0 auto;
        padding: 2.5rem 1rem;
        background: var(--background);
        color: var(--text);
        font:
          1rem/1.6 system-ui,
          sans-serif;
      }
      header {
        display: flex;
        align-items: center;
        gap: 0.5rem;
        font-size: 1.25rem;
        font-weight: 700;
      }
      header svg {
        color: var(--primary);
      }
      h1 {
        margin: 2rem 0 1rem;
        font-size: 2.25rem;
        line-height: 1.15;
        letter-spacing: -0.02em;
      }
      h2 {
        margin: 0;
        font-size: 1.125rem;
      }
      section,
      .summary {
        margin: 0 0 0.75rem;
        padding: 1.25rem;
        border-radius: 20px;
        background: var(--surface);
      }
      .summary {
        background: var(--primary-container);
        font-size: 1.125rem;
      }
      section p,
      dl {
        margin: 0.5rem 0 0;
      }
      dt {
        font-weight: 600;
      }
      dd + dt {
        margin-top: 0.75rem;
        padding-top: 0.75rem;
        border-top: 1px solid var(--raised);
      }
      dd {
        margin: 0;
      }
      section p,
      dd,
      footer {
        color: var(--muted);
      }
      a {
        color: var(--primary);
      }
      footer {
        padding: 0.75rem 1.25rem;
        font-size: 0.875rem;
      }
    </style>
  </head>
  <body>
    <header>
      <svg width="40" height="40" viewBox="112 112 800 800" aria-hidden="true">
        <path
          fill="currentColor"
          fill-rule="evenodd"
          d="M352 202h320a64 64 0 0 1 64 64v492a64 64 0 0 1-64 64H352a64 64 0 0 1-64-64V266a64 64 0 0 1 64-64zM512 284c-84 0-138 60-138 148 0 98 60 180 138 180s138-82 138-180c0-88-54-148-138-148zM512 324c60 0 98 42 98 108 0 76-44 140-98 140s-98-64-98-140c0-66 38-108 98-108zM512 646c-88 0-154 42-174 108-4 14 6 26 20 26h308c14 0 24-12 20-26-20-66-86-108-174-108z"
        />
        <path
          fill="none"
          stroke="#3ddc97"
          stroke-width="42"
          stroke-linecap="round"
          d="M228 362v-96a124 124 0 0 1 124-124h96M796 662v96a124 124 0 0 1-124 124h-96"
        />
      </svg>
      Bingkai
    </header>
    <main>
      <h1>Privacy policy</h1>
      <p class="summary">
        <strong>Your photos and passport details stay on your phone.</strong>
        They are never sent to us. Bingkai has no account, no server and no
        advertising.
      </p>
      <section>
        <h2>What the app stores</h2>
        <p>
          For each project, Bingkai keeps a copy of your photo, the finished
          image, a thumbnail, your adjustments, the position of the face or
          page, and the results of its checks. It also keeps your travelers and
          any names you type for them, your settings, the number of free saves
          you have used, and whether Unlock is bought or waiting for approval.
        </p>
        <p>
          All of this is in the app’s private storage. Bingkai tells iOS to
          leave your projects, travelers and passport details out of iCloud and
          computer backups, and tells Android to leave them out of backups and
          phone transfers. Don’t count on them moving to a new phone.
        </p>
      </section>
      <section>
        <h2>Passport details</h2>
        <p>
          Bingkai reads the two lines at the bottom of your passport page, on
          your phone. They hold your name, passport number, nationality, sex,
          birth date and expiry date, and sometimes a personal number. Bingkai
          uses them to check the page, name the traveler and help you fill in
          the form. It keeps them with the picture, never writes them to a log,
          and deletes them with the project.
        </p>
      </section>
      <section>
        <h2>What you copy</h2>
        <p>
          A detail goes to the clipboard only when you copy it. Other apps can
          then paste it. Your nearby Apple devices may receive it, and an
          Android keyboard may keep it in its history. Deleting a project does
          not clear the clipboard, and Bingkai never reads it.
        </p>
      </section>
      <section>
        <h2>Permissions</h2>
        <dl>
          <dt>Camera</dt>
          <dd>To take your visa photo or scan your passport page.</dd>
          <dt>Your photos</dt>
          <dd>
            To show them so you can choose one. You can allow only some photos
            where your phone offers that, or refuse and pick a file instead. If
            the photo you choose is in iCloud, your iPhone downloads it.
          </dd>
          <dt>Adding to your photos</dt>
          <dd>To save the finished JPG.</dd>
        </dl>
        <p>Bingkai does not use your microphone, location or contacts.</p>
      </section>
      <section>
        <h2>Face detection</h2>
        <p>
          Google ML Kit finds the face on your phone, only to help with framing.
          It does not recognize who you are, and your photos and its results are
          not sent to Google.
        </p>
        <p>
          ML Kit normally sends Google
          <a href="https://developers.google.com/ml-kit/ios-data-disclosure"
            >usage and performance statistics</a
          >, and has no setting to turn that off. Bingkai is set up to block
          them: on iPhone it tells the system to refuse connections to Google’s
          servers, and on Android it removes the component that uploads them.
        </p>
      </section>
      <section>
        <h2>Diagnostics</h2>
        <p>
          While it runs, Bingkai keeps a short list of errors in memory: the
          time, the step that failed and an error code. The list holds no
          pictures, file names, names or passport details. It leaves your phone
          only if you tap “Share diagnostics” in Settings, together with the app
          version, the system version and the kind of phone, and goes to the app
          you choose.
        </p>
      </section>
      <section>
        <h2>Purchases</h2>
        <p>
          The App Store or Google Play handles payment under its own privacy
          policy. Bingkai asks the store for the price and for purchases you
          already own, and never sees your payment details.
        </p>
      </section>
      <section>
        <h2>Files you save or share</h2>
        <p>
          Finished files carry no location or camera data. Their file names
          include the traveler’s name, which you typed or which comes from the
          passport. Once you save or share a file, it follows the settings of
          your photo library or the app you chose, which may back it up.
        </p>
        <p>
          So that the other app can finish reading a file, Bingkai keeps a
          temporary copy for an hour. It removes the copy the next time you open
          its Home screen after that, or when you delete a project.
        </p>
        <p>
          The link to the official site opens in your browser. Bingkai uploads
          nothing to the visa portal.
        </p>
      </section>
      <section>
        <h2>Deleting your data</h2>
        <p>
          Deleting a project removes its images and passport details from the
          app. “Delete all projects” in Settings removes every project, and
          uninstalling removes everything. Files you already saved to your
          photos stay there. We hold no copy.
        </p>
      </section>
      <section>
        <h2>Questions</h2>
        <p>
          Use the developer contact on Bingkai’s page in the App Store or Google
          Play.
        </p>
      </section>
    </main>
    <footer>
      Bingkai is independent. It is not provided, approved or operated by any
      government or immigration body. This policy applies to version 1.0.
    </footer>
  </body>
</html>
