{#- Mail clients need tables and inline styles. Thick borders stand in for shadows. SMTP limits a line to 998 bytes, hence `wordwrap`. -#}
{%- set accent = "#D91A0F" if is_urgent else "#0062E6" -%}
{%- set capitals = "font-weight: 900; letter-spacing: 0.06em; text-transform: uppercase;" -%}
<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ text.band }} · Rivetlog</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #F5F7FA; color: #0B0F19; font: 500 16px/1.4 Archivo, Helvetica, Arial, sans-serif;">
    <div style="max-width: 480px; margin: 0 auto; overflow-wrap: anywhere;">
      <p style="margin: 0 0 16px; font-size: 26px; {{ capitals }}">Rivetlog</p>
      <div style="overflow: hidden; border: solid #0B0F19; border-width: 2px 6px 6px 2px; border-radius: 8px; background: #FFFFFF;">
        <p style="margin: 0; padding: 8px 16px; background: {{ accent }}; color: #FFFFFF; font-size: 13px; {{ capitals }}">{{ text.band }}</p>
        <div style="padding: 16px;">
          <h1 style="margin: 0 0 12px; font-size: 23px; font-weight: 900; line-height: 1.2;">
            {{ text.heading | wordwrap(76) }}
          </h1>
          <p style="margin: 0 0 8px;">{{ greeting | wordwrap(76) }}</p>
          <p style="margin: 0 0 16px;">{{ text.body | wordwrap(76) }}</p>
          <table role="presentation" width="100%" style="border-collapse: collapse; font-size: 14px;">
            {%- for label, value in details.items() %}
            <tr style="border-top: 1px solid #DDE1E8; vertical-align: top;">
              <td style="padding: 8px 12px 8px 0; color: #525A68; white-space: nowrap;">{{ label }}</td>
              <td style="padding: 8px 0; font-weight: 700; text-align: right;">
                {{ value | truncate(600) | wordwrap(76) }}
              </td>
            </tr>
            {%- endfor %}
          </table>
          <a href="{{ link }}" style="display: block; margin: 16px 0; padding: 14px 12px; border: solid #0B0F19; border-width: 2px 6px 6px 2px; border-radius: 6px; background: #0062E6; color: #FFFFFF; text-align: center; text-decoration: none; {{ capitals }}">{{ text.action }}</a>
          <p style="margin: 0; color: #525A68; font-size: 14px;">{{ text.note }}</p>
        </div>
      </div>
      <p style="margin: 16px 0 0; color: #525A68; font-size: 13px;">{{ signature | wordwrap(76) }}</p>
    </div>
  </body>
</html>
