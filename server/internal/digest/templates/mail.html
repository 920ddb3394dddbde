<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{.Subject}}</title>
    <style>
      /* The light theme is inline, because some mail clients drop style elements. */
      @media (prefers-color-scheme: dark) {
        body { background: #070d22 !important; color: #edf0ff !important; }
        .header { background: #0e2263 !important; }
        .card { background: #121b3a !important; }
        .row { border-color: #25315c !important; }
        .secondary, .secondary a { color: #a3add3 !important; }
      }
    </style>
  </head>
  <body style="margin: 0; background: #f4f6fd; color: #000c29; font: 15px/1.5 'Plus Jakarta Sans', system-ui, Arial, sans-serif">
    <div style="max-width: 560px; margin: 0 auto">
      <div class="header" style="padding: 24px 24px 28px; border-radius: 0 0 28px 28px; background: #002682">
        <div style="color: #a6ec4d; font-weight: 800">Kosong</div>
        <h1 style="margin: 8px 0; color: #ffffff; font-size: 26px; line-height: 1.2; font-weight: 800">{{.Heading}}</h1>
        <p style="margin: 0; color: #c9d4ff">{{.Introduction}}</p>
      </div>
      {{with .ConfirmationURL}}
      <div class="card" style="margin: 16px; padding: 16px; border-radius: 16px; background: #ffffff">
        <a href="{{.}}" style="display: block; padding: 14px; border-radius: 14px; background: #a6ec4d; color: #0b2400; font-weight: 700; text-align: center; text-decoration: none">Confirm email</a>
        <p class="secondary" style="margin: 16px 0 0; color: #535d82; font-size: 14px">
          Someone entered this address in the Kosong app. If it wasn't you, do nothing: we delete the address after 7 days.
        </p>
      </div>
      {{end}}
      {{range .Sections}}
      <div class="card" style="margin: 16px; padding: 16px 16px 4px; border-radius: 16px; background: #ffffff">
        <h2 style="margin: 0 0 12px; font-size: 17px">{{.Title}}</h2>
        {{range .Rows}}
        <div class="row" style="padding: 12px 0; border-top: 1px solid #dde3f5">
          <div style="font-weight: 700">{{.Title}}</div>
          <div class="secondary" style="color: #535d82; font-size: 14px">{{.Detail}}</div>
        </div>
        {{end}}
        {{with .OmittedCount}}
        <div class="row secondary" style="padding: 12px 0; border-top: 1px solid #dde3f5; color: #535d82; font-size: 14px">{{.}} more in the app's Network tab</div>
        {{end}}
      </div>
      {{end}}
      <div class="secondary" style="padding: 0 32px 24px; color: #535d82; font-size: 13px">
        {{with .DataDate}}
        <p style="margin: 0">
          Contains information from EV Charging Points, accessed on {{.}} from LTA DataMall under the
          <a href="https://datamall.lta.gov.sg/content/datamall/en/SingaporeOpenDataLicence.html" style="color: #535d82">Singapore Open Data Licence version 1.0</a>.
          Kosong is independent of the Land Transport Authority.
        </p>
        {{end}}
        <a href="{{.UnsubscribeURL}}" style="display: inline-block; padding: 12px 0; color: #535d82">Unsubscribe</a>
      </div>
    </div>
  </body>
</html>
