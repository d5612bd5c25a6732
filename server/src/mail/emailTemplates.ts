// Mail clients ignore most of a style sheet, so the layout uses tables and inline styles.
export const HTML_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light">
<title>{{subject}}</title>
</head>
<body style="margin:0;padding:0;background:#f1f5f9">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#f1f5f9">
<tr><td align="center" style="padding:24px 12px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-size:16px;line-height:24px;color:#334155;word-break:break-word">
  <tr><td style="padding:20px 28px;background:#0f172a;border-bottom:4px solid #f97316;border-radius:16px 16px 0 0;font-size:20px;font-weight:700;color:#f1f5f9">
    {{#if shop}}{{shop.name}}{{else}}Gloss<span style="color:#f97316">bay</span>{{/if}}
  </td></tr>
  <tr><td style="padding:28px 28px 12px;background:#ffffff;border-radius:0 0 16px 16px">
    <h1 style="margin:0 0 12px;font-size:24px;line-height:30px;color:#0f172a">{{heading}}</h1>
    {{#each paragraphs}}
    <p style="margin:0 0 16px;white-space:pre-line">{{this}}</p>
    {{/each}}
    {{#if code}}
    <p style="margin:0 0 20px;padding:18px 0 18px 10px;background:#fff7ed;border:1px solid #fed7aa;border-radius:12px;text-align:center;font-size:34px;line-height:40px;font-weight:700;letter-spacing:10px;color:#0f172a">{{code}}</p>
    {{/if}}
    {{#if rows}}
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 20px;border-top:1px solid #e2e8f0;font-size:15px">
      {{#each rows}}
      <tr style="color:#0f172a{{#if isEmphasized}};font-size:17px;font-weight:700{{/if}}">
        <td style="padding:10px 12px 10px 0;border-bottom:1px solid #e2e8f0;word-break:normal;overflow-wrap:break-word">{{label}}</td>
        <td align="right" style="padding:10px 0;border-bottom:1px solid #e2e8f0;word-break:normal;overflow-wrap:break-word">{{value}}</td>
      </tr>
      {{/each}}
    </table>
    {{/if}}
    {{#if action}}
    <p style="margin:0 0 20px"><a href="{{action.url}}" style="display:block;padding:14px 20px;background:#c2410c;border-radius:12px;text-align:center;font-weight:600;color:#ffffff;text-decoration:none">{{action.label}}</a></p>
    {{/if}}
    {{#if footnote}}
    <p style="margin:0 0 16px;font-size:14px;line-height:20px;color:#5b6b82;white-space:pre-line">{{footnote}}</p>
    {{/if}}
  </td></tr>
  <tr><td align="center" style="padding:20px 28px;font-size:13px;line-height:20px;color:#5b6b82">
    {{#each footerLines}}
    <div>{{this}}</div>
    {{/each}}
  </td></tr>
</table>
</td></tr>
</table>
</body>
</html>
`;

export const TEXT_TEMPLATE = `{{heading}}

{{#each paragraphs}}
{{this}}

{{/each}}
{{#if code}}
{{code}}

{{/if}}
{{#if rows}}
{{#each rows}}
{{label}}: {{value}}
{{/each}}

{{/if}}
{{#if action}}
{{action.label}}: {{action.url}}

{{/if}}
{{#if footnote}}
{{footnote}}

{{/if}}
{{#each footerLines}}
{{this}}
{{/each}}
`;
