import Handlebars from 'handlebars';
import { hash } from 'node:crypto';
import type { FileResult } from '../../http/responseFormats.ts';
import { PAGE_STYLES } from './pageStyles.ts';
import type { PageView } from './pageView.ts';

const renderHtml = Handlebars.compile<PageView>(`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{title}}</title>
  <style>${PAGE_STYLES}</style>
</head>
<body>
<main>
  <header>
    {{#if estimate}}<p class="eyebrow">Estimate #{{estimate.number}}</p>{{/if}}
    <h1>{{#if shop}}{{shop.name}}{{else}}{{title}}{{/if}}</h1>
  </header>

  {{#with notice}}
  <section class="card notice {{tone}}" role="status">
    <h2>{{title}}</h2>
    <p>{{message}}</p>
    {{#if quote}}<blockquote>{{quote}}</blockquote>{{/if}}
  </section>
  {{/with}}

  {{#with estimate}}
  <section class="card">
    <div>
      <p class="muted">Estimated total</p>
      <p class="headline">{{total}}</p>
      <p>{{vehicleTitle}}</p>
    </div>
    <dl class="facts">
      <div><dt>Prepared for</dt><dd>{{clientName}}</dd></div>
      <div><dt>Valid until</dt><dd>{{validUntil}}</dd></div>
    </dl>
  </section>

  <section class="card">
    <table aria-label="Services and prices">
      <tbody>
        {{#each lines}}
        <tr>
          <th scope="row">{{description}} <span class="muted">{{qty}} × {{unitPrice}}</span></th>
          <td>{{amount}}</td>
        </tr>
        {{/each}}
      </tbody>
      <tfoot>
        {{#each subtotalRows}}<tr><th scope="row">{{label}}</th><td>{{value}}</td></tr>{{/each}}
        <tr class="total"><th scope="row">Total</th><td>{{total}}</td></tr>
      </tfoot>
    </table>
  </section>

  {{#if notes}}
  <section class="card"><h2>Notes</h2><p class="multiline">{{notes}}</p></section>
  {{/if}}
  {{/with}}

  {{#with form}}
  <form class="card" method="post">
    <h2>Your reply</h2>
    <div>
      <label for="note">Preferred times or a note (optional)</label>
      <textarea id="note" name="note" rows="3" maxlength="{{maxLength}}"
        {{#if error}}aria-invalid="true" aria-describedby="note-error" autofocus{{/if}}
        placeholder="Weekday mornings work best">{{note}}</textarea>
      {{#if error}}<p id="note-error" class="error" role="alert">{{error}}</p>{{/if}}
    </div>
    <button class="primary" name="decision" value="accepted">Accept estimate</button>
    {{#if canDecline}}<button name="decision" value="declined">Decline</button>{{/if}}
    <p class="muted">You pay nothing now. The shop confirms the date and time with you.</p>
  </form>
  {{/with}}

  {{#with shop}}
  <footer>
    {{#if phone}}<a href="tel:{{phone}}">{{phone}}</a>{{/if}}
    {{#if email}}<a href="mailto:{{email}}">{{email}}</a>{{/if}}
    {{#if address}}<p class="muted multiline">{{address}}</p>{{/if}}
  </footer>
  {{/with}}
</main>
</body>
</html>
`);

/**
 * Replaces Helmet's policy, whose `upgrade-insecure-requests` sends the form to HTTPS when the
 * server is on a plain-HTTP address. This one allows only the inline style sheet and the form.
 */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${hash('sha256', PAGE_STYLES, 'base64')}'`,
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

export function renderPage(view: PageView, status: number): FileResult {
  return {
    status,
    content: renderHtml(view),
    headers: { 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'X-Robots-Tag': 'noindex' },
  };
}
